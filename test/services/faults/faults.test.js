// Drives the real services over loopback sockets, with a fake clock.
// The long run is `FAULT_COUNT=1000 npm test -- faults`; FAULT_SEED varies it.
import {getUserMessage} from '../../../services/radio/radioErrors';
import {runFaults} from './faultRun';
import {KEYING_COMMAND} from './workload';

const FAULT_COUNT = Number(process.env.FAULT_COUNT ?? 40);
const FAULT_SEED = Number(process.env.FAULT_SEED ?? 4992);
const TIMEOUT_PER_FAULT_MS = 10_000;

let result;

beforeAll(async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  result = await runFaults({seed: FAULT_SEED, faultCount: FAULT_COUNT});
}, FAULT_COUNT * TIMEOUT_PER_FAULT_MS);

test('the workload tunes, changes band, keys and publishes spots', () => {
  for (const prefix of [
    'slice tune',
    'display pan set',
    KEYING_COMMAND,
    'spot add',
  ]) {
    expect(result.sentCommands).toContainEqual(expect.stringContaining(prefix));
  }
});

test('the faults cause reply timeouts and lost connections', () => {
  expect(result.errorMessages).toContain(
    'The radio did not answer within 2 seconds.',
  );
  expect(result.sessionStates).toContain('Lost');
});

// Jest itself fails this file on an uncaught error or an unhandled rejection.
test('every reported error is an expected one', () => {
  const unexpectedPrefix = getUserMessage(new Error(''));
  expect(
    result.errorMessages.filter(message =>
      message.startsWith(unexpectedPrefix),
    ),
  ).toEqual([]);
});

test('no command is replayed or sent without a request', () => {
  expect(result.unrequestedCommands).toEqual([]);
});

test('no keying command is sent without a completed hold', () => {
  expect(result.unrequestedCommands).not.toContain(KEYING_COMMAND);
});

test('a radio that stays keyed has the Stop transmitting button or the alert', () => {
  const unreportedFaults = result.recoveries
    .filter(
      ({expectedState, isKeyingReported}) =>
        expectedState.isTransmitting && !isKeyingReported,
    )
    .map(({fault}) => fault);
  expect(unreportedFaults).toEqual([]);
});

test("the app's state equals that of the servers after each recovery", () => {
  expect(result.recoveries).toHaveLength(FAULT_COUNT);
  for (const {fault, appState, expectedState} of result.recoveries) {
    expect({fault, ...appState}).toEqual({fault, ...expectedState});
  }
});

test('no listener, timer or socket leaks', () => {
  expect(result.leaks).toEqual({
    listenerCount: 0,
    timerCount: 0,
    socketCount: 0,
  });
});
