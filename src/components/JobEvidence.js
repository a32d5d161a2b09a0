import {listJobEvidence} from '../utils/jobEvidence';
import {IconLabel} from './IconLabel';
import {
  CircleXIcon,
  ClipboardListIcon,
  CloudUploadIcon,
  MapPinOffIcon,
  NfcIcon,
  PencilIcon,
  TriangleAlertIcon,
} from './icons';
import {Row} from './Layout';

const EVIDENCE_STYLES = {
  tagRead: {tone: 'primary', icon: NfcIcon},
  chosenFromList: {tone: 'neutral', icon: ClipboardListIcon},
  offSite: {tone: 'warning', icon: MapPinOffIcon},
  overCapacity: {tone: 'warning', icon: TriangleAlertIcon},
  corrected: {tone: 'warning', icon: PencilIcon},
  rejectedEarlier: {tone: 'warning', icon: CircleXIcon},
  photoNotReceived: {tone: 'neutral', icon: CloudUploadIcon},
};

/** @param {{job: import('../api/types').TrapJob}} props */
export function JobEvidence({job}) {
  const evidence = listJobEvidence(job);
  if (evidence.length === 0) {
    return null;
  }
  return (
    <Row isWrapping>
      {evidence.map(({type, label}) => (
        <IconLabel key={type} label={label} {...EVIDENCE_STYLES[type]} />
      ))}
    </Row>
  );
}
