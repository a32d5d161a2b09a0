import {StyleSheet, View} from 'react-native';
import {colors, radii, toneColors} from '../theme';
import {AppText} from './AppText';
import {Column, Row} from './Layout';

const MAX_SEPARATED_SEGMENT_COUNT = 12;

/**
 * A horizontal bar with optional captions under its ends.
 *
 * @param {object} props
 * @param {number[]} props.values One segment per value.
 * @param {number} props.maximum The sum at which the bar is full.
 */
export function Gauge({
  values,
  maximum,
  tone = 'primary',
  isThin,
  startCaption,
  endCaption,
}) {
  const total = values.reduce((sum, value) => sum + value, 0);
  const fillPercent = total > 0 ? Math.min(100, (total / maximum) * 100) : 0;
  return (
    <Column gap="sm">
      <View style={[styles.track, isThin && styles.thin]}>
        <View
          style={[
            styles.fill,
            values.length <= MAX_SEPARATED_SEGMENT_COUNT && styles.separated,
            {width: `${fillPercent}%`},
          ]}>
          {total > 0 &&
            values.map((value, index) => (
              <View
                key={index}
                style={{
                  flex: (value / total) * 100,
                  backgroundColor: toneColors[tone],
                }}
              />
            ))}
        </View>
      </View>
      {Boolean(endCaption) && (
        <Row isSpread isWrapping>
          <AppText
            variant="caption"
            tone={tone === 'primary' ? 'neutral' : tone}>
            {startCaption}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {endCaption}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    flexDirection: 'row',
    borderRadius: radii.full,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  thin: {height: 6},
  fill: {flexDirection: 'row'},
  separated: {gap: 2},
});
