import {StyleSheet} from 'react-native';
import {Column, Row} from './Layout';
import {PhotoThumbnail} from './PhotoThumbnail';
import {SectionHeader} from './SectionHeader';

/** A titled section of read-only photos. Renders nothing without photos. */
export function PhotoGrid({title, photos, album, isFlexible}) {
  if (photos.length === 0) {
    return null;
  }
  return (
    <Column gap="md" isFlexible={isFlexible}>
      <SectionHeader title={title} />
      <Row isWrapping>
        {photos.map(photo => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            album={album}
            style={styles.photo}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: {flexGrow: 1, flexBasis: 128, maxWidth: 200, height: 140},
});
