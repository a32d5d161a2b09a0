import pLimit from 'p-limit';
import sharp from 'sharp';
import {ApiError} from '../../errors.js';
import {MAX_PHOTO_PIXELS} from '../../limits.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const FULL_EDGE_PIXELS = 2048;
const THUMBNAIL_EDGE_PIXELS = 480;

// No image is processed twice, so the cache would only hold memory.
sharp.cache(false);

// Each encoding holds a decoded image and one of the four threads that also compress responses.
const limitEncoding = pLimit(1);

function throwInvalidImage() {
  throw new ApiError(
    'invalid_image',
    'file is not a complete JPEG, PNG or WebP image',
  );
}

async function assertAcceptedImage(content) {
  if (content.length === 0) {
    throwInvalidImage();
  }
  const {format, width, height} = await sharp(content, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwInvalidImage);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwInvalidImage();
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'payload_too_large',
      `file has ${width} x ${height} pixels; expected at most ${MAX_PHOTO_PIXELS}`,
    );
  }
}

// Some phone cameras write JPEGs that decode correctly but with a warning.
function encodeJpeg(content, maxEdgePixels) {
  return sharp(content, {autoOrient: true, failOn: 'error'})
    .resize(maxEdgePixels, maxEdgePixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: 85})
    .toBuffer();
}

/** Verifies an upload and returns it as upright JPEGs without metadata, by size. */
export async function encodePhoto(content) {
  await assertAcceptedImage(content);
  return limitEncoding(async () => {
    const full = await encodeJpeg(content, FULL_EDGE_PIXELS).catch(
      throwInvalidImage,
    );
    return {full, thumbnail: await encodeJpeg(full, THUMBNAIL_EDGE_PIXELS)};
  });
}
