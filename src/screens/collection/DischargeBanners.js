import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {OfflineBanner} from '../../components/OfflineBanner';
import {selectRefusedCleanings} from '../../store/selectors/jobs';
import {selectRequests} from '../../store/selectors/requests';
import {selectUnresolvedRejections} from '../../store/selectors/tickets';
import {CrewSetupBanner} from './CrewSetupBanner';

/** The offline state, crew set-up problems, rejected tickets and refused jobs. */
export function DischargeBanners() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const rejections = useSelector(selectUnresolvedRejections);
  const refusedCount = useSelector(selectRefusedCleanings).length;
  return (
    <>
      <OfflineBanner message={t('discharge.offlineMessage')} />
      <CrewSetupBanner />
      {rejections.map(ticket => (
        <Banner
          key={ticket.id}
          tone="danger"
          title={t('discharge.rejectedTitle', {number: ticket.number})}
          message={`${ticket.rejectReason}\n${t('discharge.jobsReleased')}`}
        />
      ))}
      {refusedCount > 0 && (
        <Banner
          tone="danger"
          title={t('discharge.refusedTitle', {count: refusedCount})}
          message={t('discharge.refusedMessage')}
          onPress={() => navigation.navigate('UnsyncedRecords')}
        />
      )}
    </>
  );
}

/** Warns about each started request with unrecorded traps, which may be unsynced on the crew's other phone. */
export function UnfinishedRequestBanners() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return useSelector(selectRequests)
    .filter(request => request.status === 'in_progress')
    .map(request => (
      <Banner
        key={request.id}
        tone="warning"
        title={t('discharge.unrecordedTitle', {
          count: request.traps.length - request.jobs.length,
        })}
        message={t('discharge.unrecordedMessage', {name: request.entity.name})}
        onPress={() =>
          navigation.navigate('RequestDetail', {requestId: request.id})
        }
      />
    ));
}
