import NetInfo from '@react-native-community/netinfo';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

const CONTROL_ROLES = /^(button|radio|switch|checkbox|tab)$/;
const SETTLE_MS = 60;

export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs an outside `event`, such as a status from the radio, and lets it arrive. */
export async function triggerEvent(event, settleMs) {
  await act(async () => {
    event();
  });
  await advanceTime(settleMs);
}

/** `name` is a whole accessible name, or a RegExp. */
export function getControl(name) {
  return screen.getByRole(CONTROL_ROLES, {name});
}

export function queryControl(name) {
  return screen.queryByRole(CONTROL_ROLES, {name});
}

export async function tapControls(...names) {
  for (const name of names) {
    await triggerEvent(() => fireEvent.press(getControl(name)));
  }
}

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function moveSlider(label, position) {
  return triggerEvent(() =>
    fireEvent(
      screen.getByLabelText(label).children[0],
      'valueChange',
      position,
    ),
  );
}

export function runScreenReaderAction(label, actionName) {
  return triggerEvent(() =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
      nativeEvent: {actionName},
    }),
  );
}

export function getFrequencyText() {
  return screen
    .getByLabelText(/^Frequency .* MHz$/)
    .props['aria-label'].split(' ')[1];
}

export async function enterFrequency(text) {
  const keys = [...text].map(key => (key === '.' ? 'Decimal point' : key));
  await tapControls('Enter a frequency', ...keys, 'Tune');
  await waitForBandChange();
}

export function waitForBandChange() {
  return advanceTime(400);
}

export function setAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(
    ([eventName]) => eventName === 'change',
  );
  return triggerEvent(() =>
    listeners.forEach(([, listener]) => listener(state)),
  );
}

export function setNetworkState(state) {
  return triggerEvent(() => NetInfo.addEventListener.mock.lastCall[0](state));
}
