import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';

/** Renders nothing unless the office has cancelled the request or taken it from this crew. */
export function WithdrawnRequestBanner({request}) {
  const {t} = useTranslation();
  if (request.status !== 'cancelled' && request.status !== 'unassigned') {
    return null;
  }
  return (
    <Banner
      tone="danger"
      title={t(`request.withdrawn.${request.status}`)}
      message={
        request.draftTrapIds.length > 0 && t('request.withdrawnDraftAdvice')
      }
    />
  );
}
