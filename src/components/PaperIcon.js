import {BackChevron, ForwardChevron} from './Chevrons';
import {ChevronDownIcon, ChevronUpIcon} from './icons';

const ICONS_BY_NAME = {
  'chevron-left': BackChevron,
  'chevron-right': ForwardChevron,
  'menu-down': ChevronDownIcon,
  'menu-up': ChevronUpIcon,
};

/** Draws the icons that the calendar requests from Paper by name, so that no icon font is needed. */
export function PaperIcon({name, size, color}) {
  const Icon = ICONS_BY_NAME[name];
  return <Icon size={size} color={color} />;
}
