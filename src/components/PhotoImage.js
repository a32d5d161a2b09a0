import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {usePhotoUri} from '../hooks/usePhotoUri';
import {selectRefreshedAt} from '../store/slices/cache';
import {colors, spacing} from '../theme';
import {AppText} from './AppText';
import {CloudUploadIcon, ImageOffIcon} from './icons';
import {Column} from './Layout';

/** Fills its parent with a photo, or with the reason why the photo cannot be shown. */
export function PhotoImage({photo, isFullSize, hasCaption}) {
  const {t} = useTranslation();
  const uri = usePhotoUri(photo, isFullSize ? 'url' : 'thumbnailUrl');
  // A failed image is loaded again after the next refresh.
  const attemptKey = `${uri}:${useSelector(selectRefreshedAt)}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);

  if (uri && attemptKey !== failedAttemptKey) {
    return (
      <Image
        source={{uri}}
        resizeMode={isFullSize ? 'contain' : 'cover'}
        onError={() => setFailedAttemptKey(attemptKey)}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  const Icon = uri ? ImageOffIcon : CloudUploadIcon;
  return (
    <Column gap="xs" isFlexible style={styles.placeholder}>
      <Icon size={isFullSize ? 48 : 20} color={colors.textMuted} />
      {hasCaption && (
        <AppText
          variant={isFullSize ? 'field' : 'label'}
          tone="neutral"
          isCentered
          maxFontSizeMultiplier={1.2}>
          {uri ? t('photos.unavailable') : t('photos.notReceived')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
});
