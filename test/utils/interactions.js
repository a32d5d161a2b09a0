import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Platform} from 'react-native';

function findPressable(role, name) {
  return screen.findByRole(role, {name, disabled: false, busy: false});
}

// userEvent holds each press for 130 ms of real time, which adds minutes to the suite.
async function pressByRole(role, name) {
  await fireEventAsync.press(await findPressable(role, name));
}

/** Resolves when the button's action has settled. */
export function pressButton(name) {
  return pressByRole('button', name);
}

/** Presses a button and resolves while its action is still running. */
export async function startButtonAction(name) {
  fireEvent.press(await findPressable('button', name));
}

export function pressCheckbox(name) {
  return pressByRole('checkbox', name);
}

export function pressRadio(name) {
  return pressByRole('radio', name);
}

export function pressTab(name) {
  return pressByRole('tab', name);
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

function findPickerOption(label, optionLabel) {
  return waitFor(() => {
    const picker = screen
      .queryAllByLabelText(label)
      .find(element => element.props.items);
    const index = picker?.props.items.findIndex(item =>
      item.label.startsWith(optionLabel),
    );
    if (!(index >= 0)) {
      throw new Error(`No picker "${label}" has an option "${optionLabel}"`);
    }
    return {picker, index};
  });
}

async function selectInDropdown(label, optionLabel) {
  const {picker, index} = await findPickerOption(label, optionLabel);
  await fireEventAsync(picker, 'select', {nativeEvent: {position: index}});
}

async function selectInWheel(label, optionLabel) {
  await pressButton(label);
  const {picker, index} = await findPickerOption(label, optionLabel);
  await fireEventAsync(picker, 'change', {nativeEvent: {newIndex: index}});
  await pressButton('Done');
}

/** Chooses the option of a select field whose label starts with `optionLabel`. */
export const selectOption = Platform.select({
  android: selectInDropdown,
  ios: selectInWheel,
});

/** Pulls down the scroll view that shows `text`. */
export async function pullToRefresh(text) {
  let element = await screen.findByText(text);
  while (!element.props.refreshControl) {
    element = element.parent;
  }
  const control = element.find(node => node.props.onRefresh);
  await act(async () => {
    control.props.onRefresh();
  });
}
