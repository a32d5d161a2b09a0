import {defineTrap} from './featuredEntities.mjs';

/** Incomplete and unusual records of the kinds that real registries contain. */
export const EDGE_CASE_ENTITIES = {
  noCoordinates: {
    licenceNo: '781204',
    name: 'Nomad Cloud Kitchen',
    area: 'Eastside',
    address: 'Unit 12, 60 Foundry Street',
    contactRole: 'Shift supervisor',
    traps: [defineTrap('Main kitchen', 500, 30, 12)],
  },
  noAddress: {
    licenceNo: '782951',
    name: 'كافتيريا النجمة الذهبية',
    area: 'Palm Heights',
    contactRole: 'Owner',
    traps: [defineTrap('Under sink', 36, 14, 10)],
  },
  nameOnly: {
    licenceNo: '783467',
    name: 'Wheels & Meals Food Truck',
    traps: [],
  },
  noTraps: {
    licenceNo: '784730',
    name: 'Midnight Karak Corner',
    area: 'Old Town',
    address: '66 Fort Road',
    gridPosition: {x: 330, y: 270},
    contactRole: 'Owner',
    traps: [],
  },
  neverCleaned: {
    licenceNo: '785118',
    name: 'Phở Sài Gòn',
    area: 'University Quarter',
    address: '8 Library Street',
    gridPosition: {x: 470, y: 1430},
    contactRole: 'Owner',
    traps: [defineTrap('Main kitchen', 250, 30, null)],
  },
  inactiveTrap: {
    licenceNo: '786592',
    name: 'مخبز ومعجنات الياسمين الدمشقي',
    area: 'Creekside',
    address: '19 Heron Street',
    gridPosition: {x: -1530, y: 470},
    contactRole: 'Head baker',
    traps: [
      defineTrap('Main kitchen', 350, 45, 20),
      {...defineTrap('Old yard trap', 150, 30, 140), active: false},
    ],
  },
  closedDiner: {
    licenceNo: '487315',
    name: 'Old Pier Diner',
    area: 'Harbour',
    address: '1 Anchor Lane',
    gridPosition: {x: 540, y: -1440},
    active: false,
    traps: [defineTrap('Main kitchen', 350, 30, 160)],
  },
  closedCafe: {
    licenceNo: '492068',
    name: 'Departure Lounge Café',
    area: 'Airport District',
    address: '30 Compass Street',
    gridPosition: {x: -270, y: 3520},
    active: false,
    traps: [defineTrap('Under sink', 100, 60, 120)],
  },
};
