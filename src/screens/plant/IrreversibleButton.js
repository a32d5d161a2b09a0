import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {OnlineButton} from '../../components/OnlineButton';

const DOUBLE_TAP_INTERVAL_MS = 700;

/**
 * An OnlineButton that takes no press just after it appears, so that the second
 * half of a double tap on the previous button cannot trigger it.
 */
export function IrreversibleButton(buttonProps) {
  const isFocused = useIsFocused();
  const [isPressable, setIsPressable] = useState(false);

  useEffect(() => {
    const timerId = setTimeout(
      () => setIsPressable(isFocused),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => {
      clearTimeout(timerId);
      setIsPressable(false);
    };
  }, [isFocused]);

  return <OnlineButton {...buttonProps} isPressable={isPressable} />;
}
