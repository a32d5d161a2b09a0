import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {CameraUnavailable} from '../../components/CameraUnavailable';
import {StackHeader} from '../../components/Headers';
import {IconButton} from '../../components/IconButton';
import {ImageIcon, ZapIcon, ZapOffIcon} from '../../components/icons';
import {Row} from '../../components/Layout';
import {PhotoThumbnail} from '../../components/PhotoThumbnail';
import {Screen} from '../../components/Screen';
import {Touchable} from '../../components/Touchable';
import {Viewfinder} from '../../components/Viewfinder';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCameraAccess} from '../../hooks/useCameraAccess';
import {useDeferredRemoval} from '../../hooks/useDeferredRemoval';
import {useScreenExit} from '../../hooks/useScreenExit';
import {useServices} from '../../services/useServices';
import {selectDraft} from '../../store/selectors/drafts';
import {saveDraftPhoto} from '../../store/thunks/drafts';
import {colors, radii, spacing} from '../../theme';
import {AppError} from '../../utils/errors';
import {joinDetails} from '../../utils/format';
import {canAddPhoto, filterPhotosByKind} from '../../utils/photos';
import {showErrorToast} from '../../utils/toasts';

function Shutter({isDisabled, isBusy, onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('camera.shutter')}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.shutterRing, isDisabled && styles.disabled]}>
      <View style={styles.shutter}>
        {isBusy && <ActivityIndicator color={colors.black} />}
      </View>
    </Touchable>
  );
}

/** Adds photos to a draft, from the camera or, when that is unavailable, from the gallery. */
export function CameraScreen({route}) {
  const {initialDraft, kind, subject} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {goBack} = useScreenExit();
  const {camera, gallery, photoFiles} = useServices();
  const cameraAccess = useCameraAccess();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const draft =
    useSelector(state => selectDraft(state, initialDraft.key)) ?? initialDraft;
  const photos = filterPhotosByKind(draft.photos, kind);
  const title = t(`photos.titles.${kind ?? 'general'}`);

  async function addPhoto(getSourceUri) {
    if (!(await photoFiles.hasFreeSpace())) {
      throw new AppError('photo_not_stored');
    }
    const sourceUri = await getSourceUri().catch(cause => {
      throw new AppError('capture_failed', {cause});
    });
    if (sourceUri) {
      await dispatch(saveDraftPhoto(initialDraft, {sourceUri, kind}));
    }
    return Boolean(sourceUri);
  }

  const capture = useAsyncAction(
    () => addPhoto(() => cameraRef.current.capturePhoto()),
    {onError: showErrorToast},
  );
  const galleryPick = useAsyncAction(
    async () => {
      if (await addPhoto(gallery.pickPhoto)) {
        goBack();
      }
    },
    {onError: showErrorToast},
  );
  // Leaving would stop the camera in the middle of a capture.
  useDeferredRemoval(capture.isRunning);

  if (cameraAccess.isUnavailable) {
    return (
      <Screen header={<StackHeader title={title} subtitle={subject} />}>
        <CameraUnavailable
          cameraAccess={cameraAccess}
          reason={t(`camera.reasons.${draft.type}`)}>
          <Button
            variant="secondary"
            icon={ImageIcon}
            label={t('camera.chooseFromGallery')}
            isLoading={galleryPick.isRunning}
            onPress={galleryPick.runAction}
          />
        </CameraUnavailable>
      </Screen>
    );
  }

  const torchButton = (
    <IconButton
      variant="overlay"
      icon={isTorchOn ? ZapIcon : ZapOffIcon}
      label={isTorchOn ? t('camera.torchOff') : t('camera.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const controls = (
    <Row style={styles.controls}>
      <View style={styles.startSlot}>
        {photos.length > 0 && (
          <PhotoThumbnail
            isSmall
            photo={photos.at(-1)}
            album={{title: subject, photos, draftKey: draft.key}}
          />
        )}
      </View>
      <Shutter
        isDisabled={!isReady || !canAddPhoto(draft.photos, kind)}
        isBusy={capture.isRunning}
        onPress={capture.runAction}
      />
      <View style={styles.endSlot}>
        {photos.length > 0 && (
          <Button isCompact label={t('common.done')} onPress={goBack} />
        )}
      </View>
    </Row>
  );
  return (
    <Viewfinder
      title={joinDetails(title, subject)}
      action={torchButton}
      controls={controls}>
      {cameraAccess.isGranted && (
        <camera.CameraView
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          {...cameraAccess.viewProps}
        />
      )}
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: spacing.sm, paddingBottom: spacing.lg},
  startSlot: {flex: 1, alignItems: 'flex-start'},
  endSlot: {flex: 1, alignItems: 'flex-end'},
  shutterRing: {
    padding: 3,
    borderWidth: 4,
    borderColor: colors.white,
    borderRadius: radii.full,
  },
  shutter: {
    width: 70,
    height: 70,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
  disabled: {opacity: 0.4},
});
