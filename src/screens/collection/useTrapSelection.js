import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useStore} from 'react-redux';
import {AppDialog} from '../../components/AppDialog';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {TagScanSheet} from '../../components/TagScanSheet';
import {useNow} from '../../hooks/useNow';
import {selectRequests} from '../../store/selectors/requests';
import {startRequest} from '../../store/thunks/collection';
import {formatDayAndTime, joinDetails} from '../../utils/format';
import {useCrewSetupProblem} from './CrewSetupBanner';
import {matchTrapTag} from './trapSelection';

function StartRequestDialog({request, onStarted, onDismiss}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const now = useNow();
  const setupProblem = useCrewSetupProblem();
  if (setupProblem) {
    return (
      <AppDialog
        {...setupProblem}
        dismissLabel={t('common.close')}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <ConfirmDialog
      title={t('request.startTitle')}
      message={joinDetails(
        request.entity.name,
        formatDayAndTime(request.scheduledAt, now),
      )}
      confirmLabel={t('request.confirmStart')}
      onConfirm={() => dispatch(startRequest(request)).then(onStarted)}
      onDismiss={onDismiss}
    />
  );
}

/**
 * Opens the cleaning form of a trap chosen from a list or by its tag, offering
 * Start when needed. The caller renders `overlay`.
 *
 * @param {import('./trapSelection').CrewRequest} [currentRequest] Limits a scan to this request's traps.
 */
export function useTrapSelection(currentRequest) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const [isScanning, setIsScanning] = useState(false);
  const [unstartedSelection, setUnstartedSelection] = useState(null);

  function openForm({request, trapId, selectionMethod}) {
    if (!currentRequest) {
      navigation.navigate('RequestDetail', {requestId: request.id});
    }
    navigation.navigate('TrapCleaning', {request, trapId, selectionMethod});
  }

  function openTrap(selection) {
    if (selection.request.status === 'assigned') {
      setUnstartedSelection(selection);
    } else {
      openForm(selection);
    }
  }

  function handleTagRead(tagId) {
    const match = matchTrapTag(
      currentRequest ? [currentRequest] : selectRequests(store.getState()),
      tagId,
    );
    if (match.refusal) {
      return {
        title: t(`nfc.refusals.${match.refusal}`),
        message: t('nfc.tryAnotherTag'),
      };
    }
    setIsScanning(false);
    openTrap({...match, selectionMethod: 'nfc'});
  }

  function showList() {
    setIsScanning(false);
    if (!currentRequest) {
      navigation.navigate('Home', {screen: 'Requests'});
    }
  }

  const overlay = (
    <>
      {isScanning && (
        <TagScanSheet
          hint={t('nfc.trapHint')}
          alternativeLabel={t('nfc.chooseFromList')}
          onTagRead={handleTagRead}
          onAlternative={showList}
          onClose={() => setIsScanning(false)}
        />
      )}
      {unstartedSelection && (
        <StartRequestDialog
          request={unstartedSelection.request}
          onStarted={() => openForm(unstartedSelection)}
          onDismiss={() => setUnstartedSelection(null)}
        />
      )}
    </>
  );
  return {openTrap, startScan: () => setIsScanning(true), overlay};
}
