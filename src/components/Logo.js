import Svg, {Path, Rect} from 'react-native-svg';
import {colors} from '../theme';

export function Logo({size}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={colors.primary} />
      <Path
        d="M48 17C39 29 26 41 26 56a22 22 0 0 0 44 0C70 41 57 29 48 17Z"
        fill={colors.onPrimary}
      />
      <Path
        d="M24 53c8-6 16-6 24 0s16 6 24 0M24 65c8-6 16-6 24 0s16 6 24 0"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4.5}
      />
    </Svg>
  );
}
