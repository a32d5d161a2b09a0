import {useAsyncAction} from '../hooks/useAsyncAction';
import {AppDialog} from './AppDialog';

/** Asks before an action. It closes when `onConfirm` resolves and shows the error when it rejects. */
export function ConfirmDialog({
  confirmLabel,
  isDestructive,
  onConfirm,
  onDismiss,
  validateForm = () => true,
  ...dialogProps
}) {
  const confirmation = useAsyncAction(async () => {
    if (validateForm()) {
      await onConfirm();
      onDismiss();
    }
  });
  return (
    <AppDialog
      {...dialogProps}
      error={confirmation.error}
      onDismiss={() => !confirmation.isRunning && onDismiss()}
      confirmButton={{
        label: confirmLabel,
        variant: isDestructive ? 'danger' : 'primary',
        isLoading: confirmation.isRunning,
        onPress: confirmation.runAction,
      }}
    />
  );
}
