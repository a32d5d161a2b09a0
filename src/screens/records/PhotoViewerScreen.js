import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from '../../components/AppText';
import {BackChevron, ForwardChevron} from '../../components/Chevrons';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {StackHeader} from '../../components/Headers';
import {IconButton} from '../../components/IconButton';
import {TrashIcon} from '../../components/icons';
import {Column, Row} from '../../components/Layout';
import {PhotoImage} from '../../components/PhotoImage';
import {Screen} from '../../components/Screen';
import {useScreenExit} from '../../hooks/useScreenExit';
import {discardDraftPhoto} from '../../store/thunks/drafts';
import {colors} from '../../theme';
import {ZoomableView} from './ZoomableView';

export function PhotoViewerScreen({route}) {
  const {title, photos, initialIndex, draftKey} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {goBack} = useScreenExit();
  const [index, setIndex] = useState(initialIndex);
  const [isDeleting, setIsDeleting] = useState(false);
  const photo = photos[index];

  async function deletePhoto() {
    await dispatch(discardDraftPhoto(draftKey, photo));
    goBack();
  }

  const deleteButton = draftKey && (
    <IconButton
      variant="danger"
      icon={TrashIcon}
      label={t('photos.delete')}
      onPress={() => setIsDeleting(true)}
    />
  );
  const pager = photos.length > 1 && (
    <Row isSpread>
      <IconButton
        icon={BackChevron}
        label={t('photos.previous')}
        isDisabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <AppText variant="rowTitle">
        {t('photos.position', {position: index + 1, total: photos.length})}
      </AppText>
      <IconButton
        icon={ForwardChevron}
        label={t('photos.next')}
        isDisabled={index === photos.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </Row>
  );

  return (
    <Column isFlexible style={styles.background}>
      <Screen
        isScrollable={false}
        footer={pager}
        header={
          <StackHeader
            title={t(`photos.titles.${photo.kind ?? 'general'}`)}
            subtitle={title}
            trailing={deleteButton}
          />
        }>
        <ZoomableView key={photo.id}>
          <PhotoImage photo={photo} isFullSize hasCaption />
        </ZoomableView>
      </Screen>
      {isDeleting && (
        <ConfirmDialog
          isDestructive
          title={t('photos.deleteTitle')}
          message={t('photos.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deletePhoto}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  background: {backgroundColor: colors.black},
});
