export const COMPANIES = [
  {
    code: 'CLEARLINE',
    name: 'Clearline Waste Services',
    type: 'collector',
    address: '18 Depot Road, Eastside',
    phone: '+971 4 555 0142',
    permitNo: 'WC-20417',
  },
  {
    code: 'METRO',
    name: 'Metro Drain Care',
    type: 'collector',
    address: '7 Cargo Way, Airport District',
    phone: '+971 4 555 0177',
    permitNo: 'WC-18852',
  },
  {
    code: 'EASTSIDE',
    name: 'Eastside Recycling Plant',
    type: 'plant',
    address: '1 Refinery Road, Eastside',
    phone: '+971 4 555 0100',
    permitNo: 'RP-00312',
  },
];

export const TANKERS = [
  {
    plate: 'K 48213',
    companyCode: 'CLEARLINE',
    capacityL: 5000,
    nfcTagId: '04C48213A15F80',
  },
  {
    plate: 'K 51906',
    companyCode: 'CLEARLINE',
    capacityL: 5000,
    nfcTagId: '04C51906A15F80',
  },
  {
    plate: 'B 20977',
    companyCode: 'METRO',
    capacityL: 6000,
    nfcTagId: '04B20977A15F80',
  },
  {
    plate: 'M 77150',
    companyCode: 'METRO',
    capacityL: 10000,
    nfcTagId: '04D77150A15F80',
  },
  {plate: 'K 30448', companyCode: 'CLEARLINE', capacityL: 3000},
];
