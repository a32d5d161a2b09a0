import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {terrainColors} from '../../../src/services/maps/mapAppearance';
import {colors, fontFamilies} from '../../../src/theme';
import {
  AREAS,
  BLOCK_SIZE_M,
  convertGridToPoint,
  convertPointToGrid,
  CREEK_WIDTH_M,
  getCoastY,
  getCreekX,
  GRID_ROTATION_DEGREES,
  LAGOON,
  PARKS,
} from '../../demoData/town.mjs';
import {projectPoint} from './viewport';

const MAIN_STREET_SPACING_M = 8 * BLOCK_SIZE_M;
const MIN_STREET_SPACING_PX = 18;
const SEA_EXTENT_M = 16000;
const LABEL_OFFSET_M = 350;

function listRange(start, end, step) {
  const length = Math.floor((end - start) / step) + 1;
  return Array.from({length}, (_, index) => start + index * step);
}

const SEA_PATH = `M${listRange(-SEA_EXTENT_M, SEA_EXTENT_M, 50)
  .map(x => `${x} ${Math.round(getCoastY(x))}`)
  .join('L')}V${-SEA_EXTENT_M}H${-SEA_EXTENT_M}Z`;

const CREEK_PATH = `M${listRange(getCoastY(0) - 500, LAGOON.y, 50)
  .map(y => `${Math.round(getCreekX(y))} ${y}`)
  .join('L')}`;

/** Draws the visible part of an unbounded grid, so imported cities also get streets. */
function Streets({viewport, spacingM, widthM, minWidthPx, color}) {
  const {width, height, metresPerPixel} = viewport;
  const center = convertPointToGrid(viewport);
  const radiusM = (Math.hypot(width, height) / 2) * metresPerPixel;
  // Zooming out doubles the spacing, which omits every second street.
  let stepM = spacingM;
  while (stepM / metresPerPixel < MIN_STREET_SPACING_PX * minWidthPx) {
    stepM *= 2;
  }

  function listOffsets(centerM) {
    const firstM = Math.floor((centerM - radiusM) / stepM) * stepM;
    return listRange(firstM, centerM + radiusM, stepM);
  }

  const segments = [
    ...listOffsets(center.x).map(
      x => `M${x} ${center.y - radiusM}v${2 * radiusM}`,
    ),
    ...listOffsets(center.y).map(
      y => `M${center.x - radiusM} ${y}h${2 * radiusM}`,
    ),
  ];
  return (
    <Path
      d={segments.join('')}
      stroke={color}
      strokeWidth={Math.max(widthM, minWidthPx * metresPerPixel)}
    />
  );
}

function AreaLabels({viewport}) {
  return AREAS.map(({name, x, y}) => (
    <Text
      key={name}
      {...projectPoint(
        viewport,
        convertGridToPoint({x, y: y + LABEL_OFFSET_M}),
      )}
      fill={colors.textMuted}
      fontFamily={fontFamilies.bold}
      fontSize={11}
      letterSpacing={1.4}
      textAnchor="middle">
      {name.toUpperCase()}
    </Text>
  ));
}

export function StreetMap({viewport}) {
  const {width, height, metresPerPixel} = viewport;
  const center = convertPointToGrid(viewport);
  const hasAreaLabels = metresPerPixel > 3.5 && metresPerPixel < 10;
  const gridTransform = [
    `translate(${width / 2} ${height / 2})`,
    `rotate(${GRID_ROTATION_DEGREES})`,
    `scale(${1 / metresPerPixel})`,
    `translate(${-center.x} ${-center.y})`,
  ].join(' ');

  return (
    <View aria-hidden testID="map-tiles" style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <G transform={gridTransform}>
          <Streets
            viewport={viewport}
            spacingM={BLOCK_SIZE_M}
            widthM={8}
            minWidthPx={1}
            color={terrainColors.street}
          />
          {PARKS.map(park => (
            <Rect
              key={`${park.x},${park.y}`}
              {...park}
              fill={terrainColors.park}
            />
          ))}
          <Path
            d={CREEK_PATH}
            fill="none"
            stroke={terrainColors.water}
            strokeWidth={CREEK_WIDTH_M}
          />
          <Streets
            viewport={viewport}
            spacingM={MAIN_STREET_SPACING_M}
            widthM={24}
            minWidthPx={2.5}
            color={terrainColors.mainRoad}
          />
          <Circle
            cx={LAGOON.x}
            cy={LAGOON.y}
            r={LAGOON.radiusM}
            fill={terrainColors.water}
          />
          <Path d={SEA_PATH} fill={terrainColors.water} />
        </G>
        {hasAreaLabels && <AreaLabels viewport={viewport} />}
      </Svg>
    </View>
  );
}
