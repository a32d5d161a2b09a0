import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {describeDiscrepancy} from './discrepancy';

/** Shows a measured ticket's discrepancy and the operator's note, when it has either. */
export function ApprovalNoteBanner({ticket}) {
  const {t} = useTranslation();
  if (ticket.isFlagged) {
    return (
      <Banner
        tone="warning"
        title={t('review.flagged', {discrepancy: describeDiscrepancy(ticket)})}
        message={ticket.approvalNote}
      />
    );
  }
  return (
    Boolean(ticket.approvalNote) && (
      <Banner
        tone="neutral"
        title={t('review.note')}
        message={ticket.approvalNote}
      />
    )
  );
}
