import {buildDialerUrl, buildDirectionsUrl} from './linkUrls';

const DESTINATION = {
  name: 'Fish & Chips (Quay)',
  lat: 51.5,
  lng: 0,
  address: '14 Canal St #2',
};
const NO_COORDINATES = {lat: null, lng: null};

test.each([
  ['android', 'geo:0,0?q=51.5,0(Fish%20%26%20Chips%20%28Quay%29)'],
  ['ios', 'https://maps.apple.com/?daddr=51.5,0&dirflg=d'],
])('links to the coordinates on %s', (platform, expected) => {
  expect(buildDirectionsUrl(platform, DESTINATION)).toBe(expected);
});

test.each([
  ['android', 'geo:0,0?q=14%20Canal%20St%20%232'],
  ['ios', 'https://maps.apple.com/?daddr=14%20Canal%20St%20%232&dirflg=d'],
])(
  'links to the address on %s when coordinates are missing',
  (platform, expected) => {
    expect(
      buildDirectionsUrl(platform, {...DESTINATION, ...NO_COORDINATES}),
    ).toBe(expected);
  },
);

test('links to the name when coordinates and address are missing', () => {
  const destination = {name: 'Cedar Bakery', address: null, ...NO_COORDINATES};

  expect(buildDirectionsUrl('android', destination)).toBe(
    'geo:0,0?q=Cedar%20Bakery',
  );
});

test.each([
  ['(919) 555-0142', 'tel:9195550142'],
  ['(+34) 915.550.142', 'tel:+34915550142'],
  ['+44 (0)20 7946 0142', 'tel:+442079460142'],
  ['٠٤ ٥٥٥ ٠١٤٢', 'tel:045550142'],
  ['919–555–0142 ext. 12', 'tel:9195550142'],
  ['555 0142 / 555 0143', 'tel:5550142'],
])('dials %s as %s', (phone, expected) => {
  expect(buildDialerUrl(phone)).toBe(expected);
});

test('refuses a phone number with no digit', () => {
  expect(() => buildDialerUrl('n/a')).toThrow('phone "n/a" contains no digit');
});
