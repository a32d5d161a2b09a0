const DAY_MS = 24 * 60 * 60 * 1000;

export const TAG_IDS = {
  tanker: '04A1B2C3D4E5F0',
  mainKitchen: '04A1B2C3D4E501',
  dishwashArea: '04A1B2C3D4E502',
  bakehouse: '04A1B2C3D4E503',
  grillLine: '04A1B2C3D4E504',
};

const COMPANIES = [
  {code: 'COLLECTOR', name: 'Swift Drains', type: 'collector'},
  {code: 'PLANT', name: 'Riverside Recycling', type: 'plant'},
];

const TANKERS = [
  {
    plate: 'K 48213',
    companyCode: 'COLLECTOR',
    capacityL: 5000,
    nfcTagId: TAG_IDS.tanker,
  },
  {plate: 'K 51906', companyCode: 'COLLECTOR', capacityL: 5000},
];

const USERS = [
  {
    username: 'driver',
    name: 'Dana Driver',
    role: 'driver',
    companyCode: 'COLLECTOR',
    tankerPlate: 'K 48213',
  },
  {
    username: 'other.driver',
    name: 'Otto Driver',
    role: 'driver',
    companyCode: 'COLLECTOR',
    tankerPlate: 'K 51906',
  },
  {
    username: 'assistant',
    name: 'Asha Assistant',
    role: 'assistant',
    companyCode: 'COLLECTOR',
    linkedDriverUsername: 'driver',
  },
  {
    username: 'operator',
    name: 'Olga Operator',
    role: 'operator',
    companyCode: 'PLANT',
  },
  {username: 'inspector', name: 'Ines Inspector', role: 'inspector'},
];

const ENTITIES = [
  {
    licenceNo: '1001',
    name: 'Lantern Noodle Bar',
    area: 'Old Town',
    address: '14 Canal Street',
    lat: 25.201,
    lng: 55.271,
    contactRole: 'Kitchen manager',
    phone: '+97145550101',
  },
  {
    licenceNo: '1002',
    name: 'Cedar Bakery',
    area: 'Garden District',
    lat: 25.206,
    lng: 55.279,
  },
  {
    licenceNo: '1003',
    name: 'Café Marina',
    area: 'Harbour',
    lat: 25.211,
    lng: 55.262,
  },
];

const TARIFFS = [
  {grade: 'A', validFrom: '2020-01-01', ratePerM3: '125.00', currency: 'AED'},
  {grade: 'B', validFrom: '2020-01-01', ratePerM3: '150.00', currency: 'AED'},
  {grade: 'C', validFrom: '2020-01-01', ratePerM3: '200.00', currency: 'AED'},
];

function getPastTimestamp(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

function buildTrap(licenceNo, label, {nfcTagId, daysSinceCleaning}) {
  return {
    licenceNo,
    label,
    nfcTagId,
    capacityL: 500,
    cleaningIntervalDays: 30,
    lastCleanedAt: getPastTimestamp(daysSinceCleaning),
  };
}

function buildRequest(externalReference, licenceNo) {
  return {
    externalReference,
    licenceNo,
    driverUsername: 'driver',
    scheduledAt: new Date().toISOString(),
  };
}

/** Returns import rows by resource, in import order. */
export function buildFixtures() {
  return {
    companies: COMPANIES,
    tankers: TANKERS,
    users: USERS,
    entities: ENTITIES,
    traps: [
      buildTrap('1001', 'Main kitchen', {
        nfcTagId: TAG_IDS.mainKitchen,
        daysSinceCleaning: 25,
      }),
      buildTrap('1001', 'Dishwash area', {
        nfcTagId: TAG_IDS.dishwashArea,
        daysSinceCleaning: 25,
      }),
      buildTrap('1002', 'Bakehouse', {
        nfcTagId: TAG_IDS.bakehouse,
        daysSinceCleaning: 10,
      }),
      buildTrap('1003', 'Grill line', {
        nfcTagId: TAG_IDS.grillLine,
        daysSinceCleaning: 45,
      }),
    ],
    tariffs: TARIFFS,
    requests: [buildRequest('REQ-1', '1001'), buildRequest('REQ-2', '1002')],
  };
}
