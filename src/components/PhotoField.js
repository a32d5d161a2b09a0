import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../theme';
import {canAddPhoto, filterPhotosByKind} from '../utils/photos';
import {AppText} from './AppText';
import {FormField} from './FormField';
import {CameraIcon, PlusIcon} from './icons';
import {Row} from './Layout';
import {PhotoThumbnail} from './PhotoThumbnail';
import {Touchable} from './Touchable';

/**
 * A draft's photos of one kind, and a tile that opens the camera.
 *
 * @param {{draft: import('../store/slices/drafts').Draft, kind?: 'before' | 'after', subject: string}} props
 */
export function PhotoField({draft, kind, subject, ...fieldProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const photos = filterPhotosByKind(draft.photos, kind);
  const AddIcon = photos.length === 0 ? CameraIcon : PlusIcon;
  return (
    <FormField {...fieldProps}>
      <Row gap="sm" isWrapping>
        {photos.map(photo => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            album={{title: subject, photos, draftKey: draft.key}}
            style={[styles.thumbnail, styles.narrow]}
          />
        ))}
        {canAddPhoto(draft.photos, kind) && (
          <Touchable
            aria-label={t(`photos.take.${kind ?? 'general'}`)}
            onPress={() =>
              navigation.navigate('Camera', {
                initialDraft: draft,
                kind,
                subject,
              })
            }
            style={[
              styles.addTile,
              photos.length > 0 && styles.narrow,
              Boolean(fieldProps.error) && styles.invalid,
            ]}>
            <AddIcon size={24} color={colors.primary} />
            {photos.length === 0 && (
              <AppText variant="bodyStrong" tone="primary" isCentered>
                {t('photos.take.general')}
              </AppText>
            )}
          </Touchable>
        )}
      </Row>
    </FormField>
  );
}

const styles = StyleSheet.create({
  thumbnail: {flexGrow: 1, flexBasis: 80},
  narrow: {maxWidth: 116},
  addTile: {
    flexGrow: 1,
    flexBasis: sizes.touchTarget,
    height: sizes.photoTile,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.field,
  },
  invalid: {borderColor: colors.danger},
});
