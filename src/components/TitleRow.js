import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {Row} from './Layout';

const MIN_TEXT_WIDTH = 104;

/** A title with optional captions above and below. `trailing` moves under them when it would leave them too little width. */
export function TitleRow({overline, title, subtitle, trailing, style}) {
  const {fontScale} = useWindowDimensions();
  return (
    <Row isWrapping style={[styles.row, style]}>
      <View style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        {Boolean(overline) && (
          <AppText variant="caption" tone="neutral">
            {overline}
          </AppText>
        )}
        <AppText variant="rowTitle" numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="neutral" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: spacing.xs},
  text: {flexGrow: 1, flexShrink: 1},
});
