import {connectQueueFixture} from '../../support/macroQueueFixture';
import {buildMacro} from '../../support/macroSteps';
import {advanceTime} from '../../support/radioFixtures';

const THREE_STEPS = [
  ['afGain', 1],
  ['afGain', 2],
  ['afGain', 3],
];
const WAITING_STEPS = [
  ['wait', 5000],
  ['afGain', 9],
];

beforeEach(() => jest.useFakeTimers());

function listGainCommands(...levels) {
  return levels.map(level => `slice set 0 audio_level=${level}`);
}

describe('order', () => {
  test('keeps a second macro Pending while the first is Running', async () => {
    const {runSteps, listStates} = await connectQueueFixture();
    await runSteps(WAITING_STEPS);
    await runSteps(THREE_STEPS);
    expect(listStates()).toEqual(['Running', 'Pending']);
  });

  test('runs two queued macros in order', async () => {
    const {radio, runSteps, listStates} = await connectQueueFixture();
    await runSteps(WAITING_STEPS);
    await runSteps(THREE_STEPS);
    await advanceTime(5000);
    expect(radio.receivedCommands).toEqual(listGainCommands(9, 1, 2, 3));
    expect(listStates()).toEqual(['Done', 'Done']);
  });

  test('waits 60000 ms without a reply timeout', async () => {
    const {runSteps, listStates} = await connectQueueFixture();
    await runSteps([['wait', 60_000]]);
    await advanceTime(59_999);
    expect(listStates()).toEqual(['Running']);
    await advanceTime(1);
    expect(listStates()).toEqual(['Done']);
  });

  test('runs a copy of the steps', async () => {
    const {radio, queue} = await connectQueueFixture();
    const macro = buildMacro(WAITING_STEPS);
    queue.runMacro(macro);
    macro.steps[1].value = 100;
    await advanceTime(5000);
    expect(radio.receivedCommands).toEqual(listGainCommands(9));
  });
});

describe('failure', () => {
  test('fails at a rejected step and skips the rest', async () => {
    const {radio, runSteps, queueState} = await connectQueueFixture();
    radio.rejectStep(2);
    await runSteps(THREE_STEPS);
    expect(queueState.items).toMatchObject([
      {
        state: 'Failed',
        stepIndex: 1,
        error: 'The radio says that value is out of range.',
      },
    ]);
    expect(radio.receivedCommands).toEqual(listGainCommands(1, 2));
  });

  test('fails when no reply arrives within 2000 ms', async () => {
    const {radio, runSteps, queueState, listStates} =
      await connectQueueFixture();
    radio.setSilent(true);
    await runSteps(THREE_STEPS);
    await advanceTime(1999);
    expect(listStates()).toEqual(['Running']);
    await advanceTime(1);
    expect(queueState.items).toMatchObject([
      {
        state: 'Failed',
        stepIndex: 0,
        error: 'The radio did not answer within 2 seconds.',
      },
    ]);
  });

  test('does not resume after a late reply', async () => {
    const {radio, runSteps, listStates} = await connectQueueFixture();
    radio.delayStep(2, 2500);
    await runSteps(THREE_STEPS);
    await advanceTime(5000);
    expect(listStates()).toEqual(['Failed']);
    expect(radio.receivedCommands).not.toContain('slice set 0 audio_level=3');
  });

  test('starts the next macro after a failure', async () => {
    const {radio, runSteps, listStates} = await connectQueueFixture();
    radio.rejectStep(1);
    await runSteps(WAITING_STEPS);
    await runSteps(THREE_STEPS);
    await advanceTime(5000);
    expect(listStates()).toEqual(['Failed', 'Done']);
  });

  test.each([
    ['frequency', 14_025_000],
    ['mode', 'CW'],
  ])(
    'fails at an unconfirmed %s step when a transmission starts during a wait',
    async (kind, value) => {
      const {radio, runSteps, setTransmitting, queueState} =
        await connectQueueFixture();
      await runSteps([...WAITING_STEPS, [kind, value]]);
      await setTransmitting(true);
      await advanceTime(5000);
      expect(queueState.items).toMatchObject([
        {
          state: 'Failed',
          stepIndex: 2,
          error: expect.stringContaining('is transmitting'),
        },
      ]);
      expect(radio.receivedCommands).toEqual(listGainCommands(9));
    },
  );
});

describe('cancellation', () => {
  test('Cancel interrupts a wait and starts the next macro', async () => {
    const {runSteps, cancelItem, listStates} = await connectQueueFixture();
    await runSteps(WAITING_STEPS);
    await runSteps(THREE_STEPS);
    await cancelItem();
    expect(listStates()).toEqual(['Cancelled', 'Done']);
  });

  test('sends no further step after Cancel during a command', async () => {
    const {radio, runSteps, cancelItem} = await connectQueueFixture();
    radio.delayStep(1, 500);
    await runSteps(THREE_STEPS);
    await cancelItem();
    await advanceTime(5000);
    expect(radio.receivedCommands).toEqual(listGainCommands(1));
  });

  test('never starts a cancelled Pending item', async () => {
    const {radio, runSteps, cancelItem, listStates} =
      await connectQueueFixture();
    await runSteps(WAITING_STEPS);
    await runSteps(THREE_STEPS);
    await cancelItem(1);
    await advanceTime(5000);
    expect(listStates()).toEqual(['Done', 'Cancelled']);
    expect(radio.receivedCommands).toEqual(listGainCommands(9));
  });

  test('ignores Cancel of a finished item', async () => {
    const {runSteps, cancelItem, listStates} = await connectQueueFixture();
    await runSteps(THREE_STEPS);
    await cancelItem();
    expect(listStates()).toEqual(['Done']);
  });

  test('a lost connection cancels Running and Pending items permanently', async () => {
    const {radio, runSteps, queueState} = await connectQueueFixture();
    await runSteps(WAITING_STEPS);
    await runSteps(THREE_STEPS);
    radio.dropConnection();
    await advanceTime(10_000);
    const expectedItem = {
      state: 'Cancelled',
      error: 'The connection to the radio was lost.',
    };
    expect(queueState.items).toMatchObject([expectedItem, expectedItem]);
    expect(radio.receivedCommands.join()).not.toContain('audio_level');
  });

  test('sends no later step after 10 min in the background', async () => {
    const {radio, session, queue, runSteps, queueState} =
      await connectQueueFixture();
    await runSteps(WAITING_STEPS);
    await queue.prepareToClose('Background');
    session.suspendConnection();
    await advanceTime(600_000);
    session.resumeConnection();
    await advanceTime(10_000);
    expect(queueState.items).toMatchObject([
      {state: 'Cancelled', error: 'Background'},
    ]);
    expect(radio.receivedCommands.join()).not.toContain('audio_level');
    expect(session.getSession().state).toBe('Connected');
  });
});

describe('history', () => {
  test('Clear removes only finished items', async () => {
    const {radio, queue, runSteps, cancelItem, listStates} =
      await connectQueueFixture();
    radio.rejectStep(1);
    for (const steps of [
      THREE_STEPS,
      THREE_STEPS,
      WAITING_STEPS,
      THREE_STEPS,
      THREE_STEPS,
    ]) {
      await runSteps(steps);
    }
    await cancelItem(3);
    expect(listStates()).toEqual([
      'Failed',
      'Done',
      'Running',
      'Cancelled',
      'Pending',
    ]);
    queue.clearFinishedItems();
    expect(listStates()).toEqual(['Running', 'Pending']);
  });

  test('keeps the last 100 items', async () => {
    const {runSteps, queueState} = await connectQueueFixture();
    for (let level = 0; level <= 100; level++) {
      await runSteps([['afGain', level]]);
    }
    expect(queueState.items).toHaveLength(100);
    expect(queueState.items[0].steps[0].value).toBe(1);
  });
});
