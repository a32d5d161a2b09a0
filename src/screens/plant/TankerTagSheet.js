import {useTranslation} from 'react-i18next';
import {TagScanSheet} from '../../components/TagScanSheet';

export function TankerTagSheet({onTagRead, onClose, onEnterPlate}) {
  const {t} = useTranslation();

  function handleTagRead(tagId) {
    onClose();
    onTagRead(tagId);
  }

  function handleAlternative() {
    onClose();
    onEnterPlate();
  }

  return (
    <TagScanSheet
      hint={t('nfc.tankerHint')}
      alternativeLabel={t('gate.enterByHand')}
      onTagRead={handleTagRead}
      onAlternative={handleAlternative}
      onClose={onClose}
    />
  );
}
