import {exceedsVolume, isOffSite} from '@trapline/domain';
import {i18n} from '../languages/i18n';
import {formatDistance, formatLitres} from './format';

/**
 * Lists, in plain words, what a job's record shows about how it was made.
 *
 * @param {import('../api/types').TrapJob} job
 * @returns {{type: string, label: string}[]}
 */
export function listJobEvidence(job) {
  const evidence = [];
  const addEvidence = (type, values) =>
    evidence.push({type, label: i18n.t(`evidence.${type}`, values)});

  if (job.selectionMethod) {
    addEvidence(job.selectionMethod === 'nfc' ? 'tagRead' : 'chosenFromList');
  }
  if (
    job.distanceM &&
    isOffSite({distanceM: job.distanceM, accuracyM: job.gpsPosition.accuracyM})
  ) {
    addEvidence('offSite', {distance: formatDistance(job.distanceM)});
  }
  if (job.volumeL && exceedsVolume(job.volumeL, job.trapCapacityL)) {
    addEvidence('overCapacity', {capacity: formatLitres(job.trapCapacityL)});
  }
  if (job.originalVolumeL) {
    addEvidence('corrected', {volume: formatLitres(job.originalVolumeL)});
  }
  if (job.rejectedTicketNumbers?.length > 0) {
    addEvidence('rejectedEarlier', {
      numbers: job.rejectedTicketNumbers.join(', '),
    });
  }
  if (job.photos.some(photo => photo.url === null)) {
    addEvidence('photoNotReceived');
  }
  return evidence;
}
