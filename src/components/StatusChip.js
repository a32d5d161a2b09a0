import {useTranslation} from 'react-i18next';
import {Chip} from './Chip';
import {
  CheckIcon,
  CircleXIcon,
  ClockIcon,
  CloudUploadIcon,
  PencilIcon,
  TriangleAlertIcon,
} from './icons';

/** The tone and icon of every status of a request, job, ticket, invoice, trap, inspection or queue entry. */
export const STATUS_STYLES = {
  assigned: {tone: 'neutral'},
  cancelled: {tone: 'neutral'},
  no_traps: {tone: 'neutral'},
  skipped: {tone: 'neutral'},
  unassigned: {tone: 'neutral'},
  void: {tone: 'neutral'},

  cleaned: {tone: 'primary'},
  collected: {tone: 'primary'},
  discharged: {tone: 'primary', icon: CheckIcon},
  issued: {tone: 'primary'},
  ok: {tone: 'primary', icon: CheckIcon},
  pass: {tone: 'primary'},
  submitted: {tone: 'primary', icon: CheckIcon},

  approved: {tone: 'info'},
  draft: {tone: 'info', icon: PencilIcon},
  in_progress: {tone: 'info'},

  due: {tone: 'warning', icon: ClockIcon},
  late: {tone: 'warning', icon: ClockIcon},
  pending: {tone: 'warning', icon: ClockIcon},
  unsynced: {tone: 'warning', icon: CloudUploadIcon},
  warning: {tone: 'warning'},

  fail: {tone: 'danger'},
  needs_attention: {tone: 'danger'},
  overdue: {tone: 'danger', icon: TriangleAlertIcon},
  rejected: {tone: 'danger', icon: CircleXIcon},
  stale: {tone: 'danger', icon: TriangleAlertIcon},
};

/** @param {{status: keyof typeof STATUS_STYLES, label?: string}} props */
export function StatusChip({status, label}) {
  const {t} = useTranslation();
  return (
    <Chip label={label ?? t(`statuses.${status}`)} {...STATUS_STYLES[status]} />
  );
}
