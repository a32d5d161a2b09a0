import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {MAX_PHOTO_BYTES} from '../../src/limits.js';
import {signPhoto} from '../../src/modules/photos/signedUrls.js';
import {getPhotoPath} from '../../src/modules/photos/storage.js';
import {setUpTestApp} from '../support/app.js';
import {countStatuses, sendInParallel} from '../support/parallel.js';
import {
  arrangeLoad,
  arrangeTicket,
  createImage,
  createJpeg,
  getRecord,
  getTimestampHoursAgo,
  postPhoto,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();
const anonymousClient = testApp.createClient();
const JPEG = await createJpeg({width: 640, height: 480});

async function arrangePhoto() {
  const load = await arrangeLoad(testApp, {volumes: [400]});
  const photoId = load.jobs[0].photos[0].id;
  const uploadContent = content => postPhoto(load.driver, photoId, content);
  return {...load, photoId, uploadContent};
}

async function uploadNewPhoto(content) {
  const {uploadContent} = await arrangePhoto();
  return uploadContent(content);
}

async function fetchMetadata(url) {
  const {body} = await anonymousClient
    .get(url)
    .expect(200)
    .expect('Content-Type', 'image/jpeg');
  return sharp(body).metadata();
}

describe('POST /photos', async () => {
  test('gives the operator a URL only for the photos that have arrived', async () => {
    const {driver, operator, ticket, jobs} = await arrangeTicket(testApp);

    await postPhoto(driver, jobs[0].photos[0].id, JPEG).expect(201);

    const {
      jobs: [job],
    } = await getRecord(operator, `/tickets/${ticket.id}`);
    expect(job.photos).toMatchObject([
      {kind: 'before', url: expect.stringMatching(/^\/photos\//)},
      {kind: 'after', url: null, thumbnailUrl: null},
    ]);
    expect(job.photoUrls).toEqual([job.photos[0].url]);
  });

  test.each(['jpeg', 'png', 'webp'])(
    'serves an uploaded %s as a JPEG',
    async format => {
      const {body} = await uploadNewPhoto(
        await createImage().toFormat(format).toBuffer(),
      );

      expect(await fetchMetadata(body.url)).toMatchObject({
        format: 'jpeg',
        width: 64,
      });
    },
  );

  test('scales the photo to 2048 px and its thumbnail to 480 px', async () => {
    const {body} = await uploadNewPhoto(
      await createJpeg({width: 3000, height: 1500}),
    );

    expect(await fetchMetadata(body.url)).toMatchObject({
      width: 2048,
      height: 1024,
    });
    expect(await fetchMetadata(body.thumbnailUrl)).toMatchObject({
      width: 480,
      height: 240,
    });
  });

  test('applies the EXIF orientation and removes the EXIF data', async () => {
    const content = await createImage({width: 64, height: 48})
      .withMetadata({orientation: 6})
      .jpeg()
      .toBuffer();

    const {body} = await uploadNewPhoto(content);

    const {width, height, exif} = await fetchMetadata(body.url);
    expect({width, height, exif}).toEqual({
      width: 48,
      height: 64,
      exif: undefined,
    });
  });

  test('answers a replay with 200 and the id', async () => {
    const {photoId, uploadContent} = await arrangePhoto();
    await uploadContent(JPEG).expect(201);

    const {body} = await uploadContent(JPEG).expect(200);

    expect(body.id).toBe(photoId);
  });

  test('stores the photo once from 20 parallel uploads', async () => {
    const {uploadContent} = await arrangePhoto();

    const responses = await sendInParallel(20, () => uploadContent(JPEG));

    expect(countStatuses(responses)).toEqual({201: 1, 200: 19});
  });

  test('answers 409 and keeps the first file when the id comes with other content', async () => {
    const {uploadContent} = await arrangePhoto();
    const {body} = await uploadContent(JPEG);

    expect(await uploadContent(await createJpeg({width: 10}))).toBeApiError(
      409,
      'id_conflict',
    );
    expect(await fetchMetadata(body.url)).toMatchObject({width: 640});
  });

  test("answers 404 to the assistant of the job's author", async () => {
    const {assistant, photoId} = await arrangePhoto();

    expect(await postPhoto(assistant, photoId, JPEG)).toBeApiError(
      404,
      'not_found',
    );
  });

  test('answers 404 for an id that no record declared', async () => {
    const {driver} = await arrangePhoto();

    expect(await postPhoto(driver, randomUUID(), JPEG)).toBeApiError(
      404,
      'not_found',
    );
  });

  test.each([
    ['an empty file', Buffer.alloc(0)],
    ['HTML', Buffer.from('<html><body>Sign in to Wi-Fi</body></html>')],
    [
      'an SVG',
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    ],
    ['a GIF', await createImage().gif().toBuffer()],
    ['half a JPEG', JPEG.subarray(0, JPEG.length / 2)],
  ])('refuses %s and then accepts the image', async (_, content) => {
    const {uploadContent} = await arrangePhoto();

    expect(await uploadContent(content)).toBeApiError(422, 'invalid_image');
    await uploadContent(JPEG).expect(201);
  });

  test.each([
    [201, MAX_PHOTO_BYTES],
    [413, MAX_PHOTO_BYTES + 1],
  ])('answers %d for a file of %d bytes', async (status, byteCount) => {
    const response = await uploadNewPhoto(Buffer.concat([JPEG], byteCount));

    expect(response.status).toBe(status);
  });

  test('answers 413 for an image of over 50 megapixels', async () => {
    const content = await createJpeg({width: 10000, height: 5001});

    expect(await uploadNewPhoto(content)).toBeApiError(
      413,
      'payload_too_large',
    );
  });

  test.each([
    ['no file', (call, id) => call.field('id', id)],
    ['no id', call => call.attach('file', JPEG, 'a.jpg')],
    [
      'a path as id',
      call => call.field('id', '../a').attach('file', JPEG, 'a.jpg'),
    ],
    ['file as a text field', (call, id) => call.field({id, file: 'text'})],
    ['a JSON body', (call, id) => call.send({id, file: ''})],
    ['no boundary', call => call.type('multipart/form-data').send('text')],
    [
      'a truncated body',
      call =>
        call.type('multipart/form-data; boundary=b').send('--b\r\nContent-'),
    ],
  ])('answers 400 for an upload with %s', async (_, completeCall) => {
    const {driver, photoId} = await arrangePhoto();

    expect(
      await completeCall(driver.api.post('/photos'), photoId),
    ).toBeApiError(400, 'invalid_request');
  });
});

describe('GET /photos/:id/:size', async () => {
  const {body: photo} = await uploadNewPhoto(JPEG);
  const {body: otherPhoto} = await uploadNewPhoto(JPEG);
  const expiredPhoto = signPhoto(
    {id: photo.id, isReceived: true},
    testApp.config.urlSigningSecret,
    new Date(getTimestampHoursAgo(25)),
  );

  test('allows only private caches to keep the image', async () => {
    await anonymousClient
      .get(photo.url)
      .expect('Cache-Control', /^private, max-age=/);
  });

  test.each([
    [
      'the signature of another photo',
      photo.url.replace(photo.id, otherPhoto.id),
    ],
    ['an extended expiry', photo.url.replace('expires=', 'expires=9')],
    ['a truncated signature', photo.url.slice(0, -1)],
    ['an expired signature', expiredPhoto.url],
  ])('answers 403 to %s', async (_, url) => {
    expect(await anonymousClient.get(url)).toBeApiError(
      403,
      'invalid_signature',
    );
  });

  test('answers 404 when the file is missing', async () => {
    const {
      body: {id, url},
    } = await uploadNewPhoto(JPEG);
    await rm(getPhotoPath(testApp.config.photoDirectory, id, 'full'));

    expect(await anonymousClient.get(url)).toBeApiError(404, 'not_found');
  });

  test('answers 400 without a signature', async () => {
    expect(await anonymousClient.get(`/photos/${photo.id}/full`)).toBeApiError(
      400,
      'invalid_request',
    );
  });
});
