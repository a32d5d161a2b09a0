import {TANKERS} from './companies.mjs';
import {FEATURED_ENTITIES} from './featuredEntities.mjs';

/** Returns a 7-byte NFC UID in hexadecimal that is unique to the trap. */
export function getTrapTagId(entity, trapIndex) {
  return `04${entity.licenceNo}A${trapIndex}6E80`;
}

function listTrapTags(entity, description) {
  return entity.traps.map((trap, trapIndex) => ({
    tagId: getTrapTagId(entity, trapIndex),

    label: `${entity.name}: ${trap.label}`,
    description,
  }));
}

/** The tags that the dev panel offers. */
export const DEMO_TAGS = [
  ...listTrapTags(FEATURED_ENTITIES.lantern, 'Request in progress'),
  ...listTrapTags(FEATURED_ENTITIES.saffron, 'Late request'),
  ...listTrapTags(FEATURED_ENTITIES.cedar, 'Assigned request'),
  ...listTrapTags(FEATURED_ENTITIES.copperPot, 'No request'),
  ...TANKERS.filter(tanker => tanker.nfcTagId).map(tanker => ({
    tagId: tanker.nfcTagId,

    label: `Tanker ${tanker.plate}`,
    description: 'Tanker',
  })),
];
