import {screen} from '@testing-library/react-native';
import {DeviceEventEmitter, StyleSheet} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {DEFAULT_PREFS} from '../../../utils/prefs';
import {triggerEvent} from './userActions';

const DEGREES_PER_DETENT = 360 / DEFAULT_PREFS.detentsPerTurn;

/** Drags through `points`, which are relative to the gesture's view. */
export function dragThrough(gestureTestId, points) {
  const events = points.map(({x, y}) => ({
    x,
    y,
    translationX: x - points[0].x,
    translationY: y - points[0].y,
  }));
  return triggerEvent(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      {...events[0], state: State.BEGAN},
      ...events.map(event => ({...event, state: State.ACTIVE})),
      {...events.at(-1), state: State.END},
    ]),
  );
}

function getKnobSize() {
  let element = screen.getByLabelText('Tuning knob');
  while (!StyleSheet.flatten(element.props.style)?.width) {
    element = element.parent;
  }
  return StyleSheet.flatten(element.props.style).width;
}

/** Turns the knob to each position, in default detents, within one gesture. */
export function turnKnobThrough(...positions) {
  const size = getKnobSize();
  const points = [0, ...positions].map(position => {
    const angle = (position * DEGREES_PER_DETENT * Math.PI) / 180;
    return {
      x: size * (0.5 + 0.4 * Math.sin(angle)),
      y: size * (0.5 - 0.4 * Math.cos(angle)),
    };
  });
  return dragThrough('tuning-knob', points);
}

export function turnKnob(detentCount) {
  return turnKnobThrough(detentCount + 0.1 * Math.sign(detentCount));
}

// fireGestureHandler always ends its gesture at once, so it cannot hold.
export async function holdRunButton(durationMs) {
  const {handlerTag} = getByGestureTestId('hold-to-run');
  const changeState = (oldState, state) =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', {
      handlerTag,
      oldState,
      state,
    });

  await triggerEvent(() => {
    changeState(State.UNDETERMINED, State.BEGAN);
    changeState(State.BEGAN, State.ACTIVE);
  }, durationMs);
  await triggerEvent(() => changeState(State.ACTIVE, State.END));
}
