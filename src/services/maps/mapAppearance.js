import {colors} from '../../theme';

export const terrainColors = {
  land: '#1B1F1E',
  park: '#1C3027',
  water: '#14232F',
  street: '#2A302E',
  mainRoad: '#3B4340',
};

const HIDDEN = [{visibility: 'off'}];

function buildColorRule(featureType, elementType, color) {
  return {featureType, elementType, stylers: [{color}]};
}

const GOOGLE_MAP_STYLE = [
  buildColorRule('all', 'geometry', terrainColors.land),
  buildColorRule('all', 'labels.text.fill', colors.textMuted),
  buildColorRule('all', 'labels.text.stroke', colors.background),
  buildColorRule('poi.park', 'geometry', terrainColors.park),
  buildColorRule('water', 'geometry', terrainColors.water),
  buildColorRule('road', 'geometry', terrainColors.street),
  buildColorRule('road.arterial', 'geometry', terrainColors.mainRoad),
  buildColorRule('road.highway', 'geometry', terrainColors.mainRoad),
  {featureType: 'all', elementType: 'labels.icon', stylers: HIDDEN},
  {featureType: 'poi', elementType: 'labels', stylers: HIDDEN},
  {featureType: 'transit', elementType: 'all', stylers: HIDDEN},
];

/** MapView props. Apple Maps ignores `customMapStyle` and uses its own dark style. */
export const mapAppearance = {
  customMapStyle: GOOGLE_MAP_STYLE,
  userInterfaceStyle: 'dark',
  showsPointsOfInterests: false,
  showsBuildings: false,
  showsIndoors: false,
  showsCompass: false,
  toolbarEnabled: false,
  pitchEnabled: false,
  rotateEnabled: false,
};
