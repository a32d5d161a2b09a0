import {exceedsVolume, getMaxTrapVolume, PHOTO_KINDS} from '@trapline/domain';
import {ApiError} from '../../errors.js';
import {assertValidVolume, requireText} from '../../validation.js';
import {isCompanyTanker} from './queries.js';

export function requireRequestTrap(traps, {requestId, trapId}) {
  const trap = traps.find(({id}) => id === trapId);
  if (!trap) {
    throw new ApiError(
      'invalid_trap',
      `trapId ${trapId} is not a trap of request ${requestId}`,
    );
  }
  return trap;
}

export function assertTrapVolume(volumeL, capacityL) {
  assertValidVolume(volumeL, 'volumeL');
  const maxVolumeL = getMaxTrapVolume(capacityL);
  if (exceedsVolume(volumeL, maxVolumeL)) {
    throw new ApiError(
      'volume_limit_exceeded',
      `volumeL is ${volumeL}; expected at most ${maxVolumeL} for a trap of ${capacityL} L`,
      {maxVolumeL},
    );
  }
}

/** A trap takes a second job only when a cleaning replaces a skip. */
export function assertReplaceable(previousJob, newStatus) {
  if (previousJob.status === 'cleaned' || newStatus === 'skipped') {
    throw new ApiError(
      'trap_already_recorded',
      `Trap ${previousJob.trapId} already has job ${previousJob.id} with status "${previousJob.status}"`,
      {performedByName: previousJob.performedByName},
    );
  }
}

function assertPhotoKinds(photos = []) {
  for (const kind of PHOTO_KINDS) {
    if (!photos.some(photo => photo.kind === kind)) {
      throw new ApiError(
        'photos_required',
        `photos must hold at least one photo of kind "${kind}"`,
      );
    }
  }
}

async function assertCompanyTanker(tx, companyId, tankerId) {
  if (!tankerId) {
    throw new ApiError(
      'tanker_not_assigned',
      'tankerId is required for status "cleaned"',
    );
  }
  if (!(await isCompanyTanker(tx, companyId, tankerId))) {
    throw new ApiError(
      'invalid_tanker',
      `tankerId ${tankerId} is not a tanker of the request's company`,
    );
  }
}

/** Validates a cleaning and returns the column values that only a cleaning has. */
export async function parseCleaning(tx, {body, request, trap}) {
  const {tankerId, volumeL, condition} = body;
  if (!condition) {
    throw new ApiError(
      'invalid_request',
      'condition is required for status "cleaned"',
    );
  }
  assertTrapVolume(volumeL, trap.capacityL);
  assertPhotoKinds(body.photos);
  const ackName = requireText(body.ackName, 'ackName', 'ack_name_required');
  await assertCompanyTanker(tx, request.companyId, tankerId);
  return {tankerId, volumeL, condition, ackName};
}

/** Validates a skip and returns the column values that only a skip has. */
export function parseSkip(body) {
  return {
    skipReason: requireText(body.skipReason, 'skipReason', 'reason_required'),
  };
}
