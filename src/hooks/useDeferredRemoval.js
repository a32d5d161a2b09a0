import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Postpones an attempt to leave the screen until `isBusy` is false. */
export function useDeferredRemoval(isBusy) {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState(null);
  usePreventRemove(isBusy, ({data}) => setDeferredAction(data.action));

  useEffect(() => {
    if (deferredAction && !isBusy) {
      navigation.dispatch(deferredAction);
    }
  }, [deferredAction, isBusy, navigation]);
}
