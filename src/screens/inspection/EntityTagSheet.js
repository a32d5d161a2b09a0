import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {TagScanSheet} from '../../components/TagScanSheet';
import {
  selectEntityItem,
  selectTrapByTag,
} from '../../store/selectors/entities';

/** Reads a trap's tag and opens its entity. */
export function EntityTagSheet({onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();

  function handleTagRead(tagId) {
    const entityId = selectTrapByTag(store.getState(), tagId)?.entityId;
    if (!selectEntityItem(store.getState(), entityId)) {
      return {
        title: t('nfc.refusals.unknownTag'),
        message: t('nfc.tryAnotherTag'),
      };
    }
    onClose();
    navigation.navigate('EntityDetail', {entityId});
  }

  function openList() {
    onClose();
    navigation.navigate('Home', {screen: 'Entities'});
  }

  return (
    <TagScanSheet
      hint={t('nfc.trapHint')}
      alternativeLabel={t('nfc.chooseFromList')}
      onTagRead={handleTagRead}
      onAlternative={openList}
      onClose={onClose}
    />
  );
}
