import {listJobEvidence} from '../utils/jobEvidence';
import {Chip} from './Chip';
import {
  CircleXIcon,
  CloudUploadIcon,
  MapPinOffIcon,
  NfcIcon,
  PencilIcon,
  TriangleAlertIcon,
} from './icons';
import {Row} from './Layout';

const EVIDENCE_STYLES = {
  tagRead: {tone: 'primary', icon: NfcIcon},
  chosenFromList: {tone: 'neutral'},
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
    <Row gap="sm" isWrapping>
      {evidence.map(({type, label}) => (
        <Chip key={type} label={label} {...EVIDENCE_STYLES[type]} />
      ))}
    </Row>
  );
}
