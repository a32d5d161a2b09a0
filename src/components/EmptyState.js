import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {IconTile} from './IconTile';
import {Column} from './Layout';

/** Fills the free space with an icon, an explanation and, as `children`, the next actions. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  isCompact,
  children,
}) {
  useAnnouncement(tone === 'danger' ? title : null);
  return (
    <Column gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 64 : 96} isRound />
      <Column gap="sm">
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText tone="neutral" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
});
