import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '../theme';
import {PhotoImage} from './PhotoImage';
import {Touchable} from './Touchable';

/**
 * A photo that opens the full-screen viewer.
 *
 * @param {object} props
 * @param {{title: string, photos: object[], draftKey?: string}} props.album
 * The photos that the viewer pages through. With `draftKey` they can be deleted there.
 */
export function PhotoThumbnail({photo, album, isSmall, style}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t(`photos.open.${photo.kind ?? 'general'}`)}
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          ...album,
          initialIndex: album.photos.indexOf(photo),
        })
      }
      style={[styles.thumbnail, isSmall && styles.small, style]}>
      <PhotoImage photo={photo} hasCaption={!isSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.photoTile,
    height: sizes.photoTile,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  small: {width: sizes.touchTarget, height: sizes.touchTarget},
});
