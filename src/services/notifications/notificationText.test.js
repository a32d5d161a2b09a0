import {formatNotificationText} from './notificationText';

const REASON = 'Oil & solids\nMeasured <half> of the load';

test('escapes markup and keeps line breaks on Android', () => {
  expect(formatNotificationText('android', REASON)).toBe(
    'Oil &amp; solids<br>Measured &lt;half&gt; of the load',
  );
});

test('leaves the text unchanged on iOS', () => {
  expect(formatNotificationText('ios', REASON)).toBe(REASON);
});
