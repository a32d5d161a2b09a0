import {StyleSheet, View} from 'react-native';
import MapView from 'react-native-maps';

import {colors} from '../../theme';
import {mapAppearance, terrainColors} from './mapAppearance';
import {PinIcon, SELECTED_PIN_SIZE} from './MapSymbols';

const REGION_DELTA_DEGREES = 0.003;

/** @param {React.ComponentProps<import('../types').MapService['PinMap']>} props */
export function PinMap({lat, lng, style}) {
  return (
    <View aria-hidden style={[styles.container, style]}>
      <MapView
        {...mapAppearance}
        style={StyleSheet.absoluteFill}
        region={{
          latitude: lat,
          longitude: lng,
          latitudeDelta: REGION_DELTA_DEGREES,
          longitudeDelta: REGION_DELTA_DEGREES,
        }}
        scrollEnabled={false}
        zoomEnabled={false}
      />
      <View style={styles.pin}>
        <PinIcon color={colors.primary} size={SELECTED_PIN_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: terrainColors.land,
  },
  pin: {transform: [{translateY: -SELECTED_PIN_SIZE / 2}]},
});
