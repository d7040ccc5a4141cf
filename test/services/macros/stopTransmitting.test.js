import {connectQueueFixture} from '../../support/macroQueueFixture';
import {advanceTime} from '../../support/radioFixtures';

const STOP_COMMANDS = [
  'xmit 0',
  'transmit tune 0',
  'cwx clear',
  'dvk playback_stop',
];
const KEYING_STEP = ['raw', 'transmit tune 1'];
// The simulator only acknowledges this, so a test decides when the radio keys.
const LATE_KEYING_STEP = ['raw', 'cw key 1'];
const WAIT_STEP = ['wait', 5000];

beforeEach(() => jest.useFakeTimers());

describe('the button', () => {
  test('shows from the keying of a raw step until the radio stops', async () => {
    const {runGuardedSteps, setTransmitting, queueState} =
      await connectQueueFixture();
    await runGuardedSteps([KEYING_STEP]);
    await advanceTime(60_000);
    expect(queueState.isKeyed).toBe(true);
    await setTransmitting(false);
    expect(queueState.isKeyed).toBe(false);
  });

  test('shows when the interlock status follows the reply', async () => {
    const {runGuardedSteps, setTransmitting, queueState} =
      await connectQueueFixture();
    await runGuardedSteps([LATE_KEYING_STEP]);
    await advanceTime(1999);
    expect(queueState.isKeyed).toBe(false);
    await setTransmitting(true);
    expect(queueState.isKeyed).toBe(true);
  });

  test('shows when the interlock status follows a slow reply', async () => {
    const {radio, runGuardedSteps, setTransmitting, queueState} =
      await connectQueueFixture();
    radio.delayStep(1, 1900);
    await runGuardedSteps([LATE_KEYING_STEP]);
    await advanceTime(2500);
    await setTransmitting(true);
    expect(queueState.isKeyed).toBe(true);
  });

  test('shows when a stall holds the interlock status back for 4000 ms', async () => {
    const {radio, runGuardedSteps, setTransmitting, queueState} =
      await connectQueueFixture();
    await runGuardedSteps([LATE_KEYING_STEP]);
    radio.setSilent(true);
    await advanceTime(4000);
    await setTransmitting(true);
    expect(queueState.isKeyed).toBe(true);
  });

  test('shows again after a pause in CW break-in', async () => {
    const {runGuardedSteps, setTransmitting, queueState} =
      await connectQueueFixture();
    await runGuardedSteps([KEYING_STEP]);
    await advanceTime(10_000);
    await setTransmitting(false);
    await advanceTime(500);
    await setTransmitting(true);
    expect(queueState.isKeyed).toBe(true);
  });

  test('sends the four stop commands without waiting for replies', async () => {
    const {radio, queue, runGuardedSteps} = await connectQueueFixture();
    await runGuardedSteps([KEYING_STEP]);
    radio.setSilent(true);
    queue.stopTransmitting();
    await advanceTime();
    expect(radio.receivedCommands.slice(1)).toEqual(STOP_COMMANDS);
  });

  test.each([
    [1, 'xmit 0'],
    [0, 'dvk playback_stop'],
  ])(
    'alerts %i times when the radio refuses "%s"',
    async (alertCount, command) => {
      const {radio, queue, runGuardedSteps, onTransmitAlert} =
        await connectQueueFixture();
      await runGuardedSteps([KEYING_STEP]);
      radio.rejectStep(STOP_COMMANDS.indexOf(command) + 1);
      await queue.stopTransmitting();
      expect(onTransmitAlert).toHaveBeenCalledTimes(alertCount);
    },
  );
});

describe('an aborted run', () => {
  test('stops transmitting at Cancel during the wait', async () => {
    const {radio, runGuardedSteps, cancelItem, listStates} =
      await connectQueueFixture();
    await runGuardedSteps([KEYING_STEP, WAIT_STEP, ['raw', 'transmit tune 0']]);
    await cancelItem();
    await advanceTime(10_000);
    expect(radio.receivedCommands).toEqual([
      'transmit tune 1',
      ...STOP_COMMANDS,
    ]);
    expect(radio.state.isTransmitting).toBe(false);
    expect(listStates()).toEqual(['Cancelled']);
  });

  test('stops transmitting when a later step fails', async () => {
    const {radio, runGuardedSteps} = await connectQueueFixture();
    radio.rejectStep(2);
    await runGuardedSteps([KEYING_STEP, ['afGain', 10]]);
    expect(radio.receivedCommands.slice(2)).toEqual(STOP_COMMANDS);
  });

  test('stops a transmission that is reported after Cancel', async () => {
    const {radio, runGuardedSteps, cancelItem, setTransmitting} =
      await connectQueueFixture();
    await runGuardedSteps([LATE_KEYING_STEP, WAIT_STEP]);
    await cancelItem();
    await setTransmitting(true);
    expect(radio.receivedCommands.slice(1)).toEqual(STOP_COMMANDS);
  });

  test.each([
    ['Cancel', ({cancelItem}) => cancelItem()],
    ['the reply timeout', () => advanceTime(2000)],
  ])(
    'sends the stop commands behind an unanswered raw step at %s',
    async (_, abortRun) => {
      const fixture = await connectQueueFixture();
      fixture.radio.setSilent(true);
      await fixture.runGuardedSteps([KEYING_STEP]);
      await abortRun(fixture);
      expect(fixture.radio.receivedCommands.slice(-4)).toEqual(STOP_COMMANDS);
    },
  );

  test('stops a transmission that starts after the reply timeout', async () => {
    const {radio, runGuardedSteps, getView} = await connectQueueFixture();
    radio.delayStep(1, 3000);
    await runGuardedSteps([KEYING_STEP]);
    await advanceTime(3000);
    expect(getView()).toMatchObject({
      isTransmitting: false,
      mayBeTransmitting: true,
    });
  });

  test('is stopped before the raw step of the next macro', async () => {
    const {radio, runGuardedSteps, cancelItem} = await connectQueueFixture();
    await runGuardedSteps([LATE_KEYING_STEP, WAIT_STEP]);
    await runGuardedSteps([['raw', 'mic boost 1']]);
    await cancelItem();
    expect(radio.receivedCommands.slice(1)).toEqual([
      ...STOP_COMMANDS,
      'mic boost 1',
    ]);
  });

  test('sends no stop command when it never keyed', async () => {
    const {radio, runGuardedSteps} = await connectQueueFixture();
    radio.rejectStep(1);
    await runGuardedSteps([KEYING_STEP]);
    await advanceTime(10_000);
    expect(radio.receivedCommands).toEqual(['transmit tune 1']);
  });
});

describe("the operator's own transmission is never stopped", () => {
  async function expectTransmissionKept({radio, queue, queueState}) {
    expect(queueState.isKeyed).toBe(false);
    await queue.prepareToClose('Disconnect');
    expect(radio.state.isTransmitting).toBe(true);
  }

  test('when it began before the raw step', async () => {
    const fixture = await connectQueueFixture();
    await fixture.setTransmitting(true);
    fixture.radio.delayStep(1, 500);
    await fixture.runGuardedSteps([LATE_KEYING_STEP]);
    await fixture.cancelItem();
    await expectTransmissionKept(fixture);
  });

  test('when it begins before the run reaches its raw step', async () => {
    const fixture = await connectQueueFixture();
    await fixture.runGuardedSteps([WAIT_STEP, KEYING_STEP]);
    await fixture.setTransmitting(true);
    await fixture.cancelItem();
    await expectTransmissionKept(fixture);
  });

  test.each([
    ['Done', [LATE_KEYING_STEP]],
    ['Cancelled', [LATE_KEYING_STEP, WAIT_STEP]],
  ])('when it begins 2000 ms after a run is %s', async (_, steps) => {
    const fixture = await connectQueueFixture();
    await fixture.runGuardedSteps(steps);
    await fixture.cancelItem();
    await advanceTime(2000);
    await fixture.setTransmitting(true);
    await expectTransmissionKept(fixture);
  });

  test('when it begins directly after Cancel stopped the macro', async () => {
    const fixture = await connectQueueFixture();
    await fixture.runGuardedSteps([KEYING_STEP, WAIT_STEP]);
    await fixture.cancelItem();
    await fixture.setTransmitting(true);
    await expectTransmissionKept(fixture);
  });

  test('when it begins directly after the button stopped the macro', async () => {
    const fixture = await connectQueueFixture();
    await fixture.runGuardedSteps([KEYING_STEP]);
    await fixture.queue.stopTransmitting();
    await fixture.setTransmitting(true);
    await expectTransmissionKept(fixture);
  });
});
