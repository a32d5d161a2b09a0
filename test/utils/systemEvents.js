import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {AppState, DeviceEventEmitter, Platform} from 'react-native';

export const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

// The Jest preset's AppState only records its subscriptions.
function getAppStateListeners() {
  const {calls, results} = AppState.addEventListener.mock;
  return calls
    .filter(
      ([type], index) =>
        type === 'change' &&
        results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
}

/** @param {'active' | 'background' | 'inactive'} state */
export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () =>
    getAppStateListeners().forEach(listener => listener(state)),
  );
}

/** Presses Android's Back button, or makes the iOS screen reader's escape gesture on `element`. */
export async function sendSystemBack(element) {
  if (Platform.OS === 'android') {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    await fireEventAsync(element, 'accessibilityEscape');
  }
}

/**
 * Jest has no layout engine. This reports the screen's size to each view under
 * `root` that waits for its layout, such as the calendar.
 */
export async function emitLayoutEvents(root = screen.root) {
  const event = {nativeEvent: {layout: SAFE_AREA_METRICS.frame}, persist() {}};
  const views = root.findAll(
    node => node.type === 'View' && node.props.onLayout,
  );
  await act(async () => views.forEach(view => view.props.onLayout(event)));
}
