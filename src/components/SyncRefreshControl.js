import {RefreshControl} from 'react-native';
import {useSyncNow} from '../hooks/useSyncNow';
import {colors} from '../theme';

/** Pull to refresh. On Android the scroll view passes itself in as `children`. */
export function SyncRefreshControl(controlProps) {
  const sync = useSyncNow();
  return (
    <RefreshControl
      {...controlProps}
      refreshing={sync.isRunning}
      onRefresh={sync.runAction}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceVariant}
    />
  );
}
