import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {PaperProvider} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {createPaperTheme} from '../theme/paperTheme';
import {
  ChevronDownIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  ChevronUpIcon,
} from './icons';

// The calendar requests these icons from Paper by name. Drawing them here avoids an icon font.
const ICONS_BY_NAME = {
  'chevron-left': ChevronLeftIcon,
  'chevron-right': ChevronRightIcon,
  'menu-down': ChevronDownIcon,
  'menu-up': ChevronUpIcon,
};

function PaperIcon({name, size, color}) {
  const Icon = ICONS_BY_NAME[name];
  return <Icon size={size} color={color} />;
}

const PAPER_SETTINGS = {icon: PaperIcon};

export function ThemeProvider({children}) {
  const {language} = useTranslation().i18n;
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => createPaperTheme({language, isMotionReduced}),
    [language, isMotionReduced],
  );
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
