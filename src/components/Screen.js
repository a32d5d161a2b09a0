import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '../theme';
import {FormScrollView} from './FormScrollView';
import {Column} from './Layout';
import {SyncRefreshControl} from './SyncRefreshControl';

/** The bottom padding that clears the raised tab button or the home indicator. */
export function useBottomPadding() {
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTabs
    ? sizes.tabButtonOverhang + spacing.md
    : Math.max(insets.bottom, spacing.lg);
}

/**
 * The frame of every screen: a fixed header, scrolling content, and a footer
 * that stays above the keyboard and the safe area.
 *
 * @param {object} props
 * @param {boolean} [props.isScrollable] False when the content is a list that scrolls itself.
 * @param {number} [props.submitCount] A change scrolls to the first invalid field.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isRefreshable,
  submitCount,
  children,
}) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? spacing.md - paddingBottom : 0}
      style={[styles.screen, {paddingTop: insets.top}]}>
      {header}
      {isScrollable ? (
        <FormScrollView
          submitCount={submitCount}
          refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
          contentStyle={[styles.content, !footer && {paddingBottom}]}>
          {children}
        </FormScrollView>
      ) : (
        <Column isFlexible>{children}</Column>
      )}
      {footer && (
        <Column gap="md" style={[styles.footer, {paddingBottom}]}>
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

/** Holds the controls that stay above a screen's list. */
export function Toolbar({children}) {
  return (
    <Column gap="md" style={styles.toolbar}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  toolbar: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
