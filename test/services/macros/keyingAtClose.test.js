import {STOP_TRANSMIT_COMMANDS} from '../../../services/macros/keyingMonitor';
import {connectQueueFixture} from '../../support/macroQueueFixture';
import {advanceTime} from '../../support/radioFixtures';

const KEYING_STEPS = [
  ['raw', 'xmit 1'],
  ['wait', 60_000],
];
// The simulator only acknowledges this, so a test decides when the radio keys.
const LATE_KEYING_STEPS = [['raw', 'cw key 1']];

beforeEach(() => jest.useFakeTimers());

async function startRunFixture(stepEntries) {
  const fixture = await connectQueueFixture();
  const {radio, queue, session} = fixture;
  await fixture.runGuardedSteps(stepEntries);
  radio.takeCommands();

  async function closeWith(closeConnection) {
    queue.prepareToClose('Closed').then(closeConnection);
    await advanceTime(2000);
  }

  return {
    ...fixture,
    disconnectRadio: () => closeWith(session.close),
    enterBackground: () => closeWith(session.suspendConnection),
  };
}

describe.each(['disconnectRadio', 'enterBackground'])('%s', actionName => {
  test.each([
    ['a keyed run', KEYING_STEPS],
    ['a run that ended keyed', [['raw', 'xmit 1']]],
    ['a run whose interlock status is due', LATE_KEYING_STEPS],
  ])('stops %s once, without an alert', async (_, steps) => {
    const fixture = await startRunFixture(steps);
    await fixture[actionName]();
    expect(fixture.radio.receivedCommands).toEqual(STOP_TRANSMIT_COMMANDS);
    expect(fixture.onTransmitAlert).not.toHaveBeenCalled();
  });

  test('alerts when the stop commands get no reply', async () => {
    const fixture = await startRunFixture(KEYING_STEPS);
    fixture.radio.setSilent(true);
    await fixture[actionName]();
    expect(fixture.onTransmitAlert).toHaveBeenCalled();
    expect(fixture.radio.openSockets.size).toBe(0);
  });

  test('stops a transmission that starts while the stop is under way', async () => {
    const fixture = await startRunFixture(LATE_KEYING_STEPS);
    fixture.radio.delayStep(4, 200);
    fixture.radio.delayStep(5, 300);
    setTimeout(() => fixture.radio.setTransmitting(true), 100);
    await fixture[actionName]();
    expect(fixture.radio.state.isTransmitting).toBe(false);
    expect(fixture.onTransmitAlert).not.toHaveBeenCalled();
  });
});

test('forgets a stopped transmission whose end was not reported before the background', async () => {
  const {radio, session, queueState, enterBackground} =
    await startRunFixture(LATE_KEYING_STEPS);
  radio.sendStatus('interlock state=TRANSMITTING');
  await advanceTime();
  await enterBackground();
  radio.setTransmitting(true);
  session.resumeConnection();
  await advanceTime();
  expect(queueState.isKeyed).toBe(false);
});

describe('a lost connection', () => {
  async function dropConnection({radio}) {
    radio.dropConnection();
    await advanceTime();
  }

  test('alerts once while the macro has keyed the radio', async () => {
    const fixture = await startRunFixture(KEYING_STEPS);
    await dropConnection(fixture);
    expect(fixture.onTransmitAlert).toHaveBeenCalledTimes(1);
  });

  test('alerts when the radio fell silent before the interlock status', async () => {
    const {radio, onTransmitAlert} = await startRunFixture(LATE_KEYING_STEPS);
    radio.setSilent(true);
    await advanceTime(5000);
    expect(onTransmitAlert).toHaveBeenCalledTimes(1);
  });

  test("alerts directly after a raw step during the operator's transmission", async () => {
    const fixture = await connectQueueFixture();
    await fixture.setTransmitting(true);
    await fixture.runGuardedSteps(KEYING_STEPS);
    await dropConnection(fixture);
    expect(fixture.onTransmitAlert).toHaveBeenCalledTimes(1);
  });

  test('does not alert 2000 ms after a raw step that did not key', async () => {
    const fixture = await startRunFixture(LATE_KEYING_STEPS);
    await advanceTime(2000);
    await dropConnection(fixture);
    expect(fixture.onTransmitAlert).not.toHaveBeenCalled();
  });

  test('alerts again when the button is used', async () => {
    const fixture = await startRunFixture(KEYING_STEPS);
    await dropConnection(fixture);
    await fixture.queue.stopTransmitting();
    expect(fixture.onTransmitAlert).toHaveBeenCalledTimes(2);
  });

  test.each([true, false])(
    'has isKeyed follow isTransmitting=%s after the reconnect',
    async isTransmitting => {
      const fixture = await startRunFixture(LATE_KEYING_STEPS);
      await dropConnection(fixture);
      fixture.radio.setTransmitting(isTransmitting);
      await advanceTime(1000);
      expect(fixture.queueState.isKeyed).toBe(isTransmitting);
    },
  );

  test('leaves stopping after the reconnect to the button', async () => {
    const fixture = await startRunFixture(KEYING_STEPS);
    await dropConnection(fixture);
    await advanceTime(1000);
    expect(fixture.radio.state.isTransmitting).toBe(true);
    await fixture.queue.stopTransmitting();
    expect(fixture.radio.state.isTransmitting).toBe(false);
  });
});

test('alerts when a new session replaces a keyed one', async () => {
  const {radio, session, transport, onTransmitAlert} =
    await startRunFixture(KEYING_STEPS);
  session.connect(radio.identity, transport);
  expect(onTransmitAlert).toHaveBeenCalledTimes(1);
});
