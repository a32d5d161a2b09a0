import {Row} from './Layout';
import {PhotoThumbnail} from './PhotoThumbnail';
import {SectionHeader} from './SectionHeader';

/** A titled section of read-only photos. Renders nothing without photos. */
export function PhotoGrid({title, photos, album}) {
  if (photos.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <Row gap="sm" isWrapping>
        {photos.map(photo => (
          <PhotoThumbnail key={photo.id} photo={photo} album={album} />
        ))}
      </Row>
    </>
  );
}
