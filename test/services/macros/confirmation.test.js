import {connectQueueFixture} from '../../support/macroQueueFixture';
import {buildMacro, buildSteps} from '../../support/macroSteps';
import {advanceTime} from '../../support/radioFixtures';

const RAW_COMMAND = 'transmit set rfpower=10';
const RAW_STEPS = [['raw', RAW_COMMAND]];

beforeEach(() => jest.useFakeTimers());

function expectErrorCode(action, code) {
  expect(action).toThrow(expect.objectContaining({code}));
}

describe('Safe and Caution', () => {
  test('runs a Safe macro at once', async () => {
    const {radio, runSteps} = await connectQueueFixture();
    await runSteps([['mode', 'CW']]);
    expect(radio.receivedCommands).toEqual(['slice set 0 mode=CW']);
  });

  test('refuses an unconfirmed macro that the user raised to Caution', async () => {
    const {queue} = await connectQueueFixture();
    const macro = buildMacro([['afGain', 10]], {safety: 'Caution'});
    expectErrorCode(() => queue.runMacro(macro), 'confirmationRequired');
  });

  test.each([
    ['frequency', 14_025_000, 'Caution'],
    ['mode', 'CW', 'Caution'],
    ['filter', 2400, 'Safe'],
    ['rit', 100, 'Safe'],
    ['afGain', 10, 'Safe'],
    ['wait', 10, 'Safe'],
  ])(
    'runs the step %s %s as %s during a transmission',
    async (kind, value, expectedSafety) => {
      const {queue, setTransmitting} = await connectQueueFixture();
      await setTransmitting(true);
      expect(queue.getRunSafety(buildMacro([[kind, value]]))).toBe(
        expectedSafety,
      );
    },
  );

  test.each([
    ['Caution', 14_999],
    ['Safe', 15_000],
  ])(
    'runs a mode step as %s %i ms after a transmission',
    async (expectedSafety, elapsedMs) => {
      const {queue, setTransmitting} = await connectQueueFixture();
      await setTransmitting(true);
      await setTransmitting(false);
      await advanceTime(elapsedMs);
      expect(queue.getRunSafety(buildMacro([['mode', 'CW']]))).toBe(
        expectedSafety,
      );
    },
  );

  test('runs a confirmed mode step during a transmission', async () => {
    const {runSteps, setTransmitting, listStates} = await connectQueueFixture();
    await setTransmitting(true);
    await runSteps([['mode', 'CW']], {isConfirmed: true});
    expect(listStates()).toEqual(['Done']);
  });

  test('sends no band command during a transmission, even when confirmed', async () => {
    const {radio, runSteps, setTransmitting, listStates} =
      await connectQueueFixture();
    await setTransmitting(true);
    await runSteps([['frequency', 7_074_000]], {isConfirmed: true});
    expect(listStates()).toEqual(['Failed']);
    expect(radio.receivedCommands).toEqual([]);
  });

  test('refuses a macro while the connection is Lost', async () => {
    const {radio, queue} = await connectQueueFixture();
    radio.dropConnection();
    await advanceTime();
    expectErrorCode(
      () => queue.runMacro(buildMacro([['afGain', 10]])),
      'notConnected',
    );
  });

  test('refuses a step value that the editor would refuse', async () => {
    const {queue} = await connectQueueFixture();
    expect(() => queue.runMacro(buildMacro([['mode', 'USB tx=1']]))).toThrow(
      'Choose a mode.',
    );
  });
});

describe('Guarded', () => {
  async function startHoldFixture(macro = buildMacro(RAW_STEPS)) {
    const fixture = await connectQueueFixture();
    const onEnd = jest.fn();
    fixture.queue.markDryRunViewed(macro);
    fixture.queue.startHold(macro, onEnd);
    return {...fixture, macro, onEnd};
  }

  test.each([
    ['a raw step that is stored as Safe', buildMacro(RAW_STEPS)],
    [
      'a class that the user raised',
      buildMacro([['afGain', 10]], {safety: 'Guarded'}),
    ],
  ])('runMacro refuses %s, even when confirmed', async (_, macro) => {
    const {queue} = await connectQueueFixture();
    queue.markDryRunViewed(macro);
    expectErrorCode(
      () => queue.runMacro(macro, {isConfirmed: true}),
      'confirmationRequired',
    );
  });

  test('refuses a hold before the dry run was viewed', async () => {
    const {queue} = await connectQueueFixture();
    expectErrorCode(
      () => queue.startHold(buildMacro(RAW_STEPS), jest.fn()),
      'dryRunRequired',
    );
  });

  test('requires a new dry run after an edit', async () => {
    const {queue} = await connectQueueFixture();
    const macro = buildMacro(RAW_STEPS);
    queue.markDryRunViewed(macro);
    const editedMacro = {...macro, steps: buildSteps([['raw', 'xmit 1']])};
    expectErrorCode(
      () => queue.startHold(editedMacro, jest.fn()),
      'dryRunRequired',
    );
  });

  test('refuses a disallowed raw command when the hold starts', async () => {
    await expect(
      startHoldFixture(buildMacro([['raw', 'radio reboot']])),
    ).rejects.toThrow('is not allowed');
  });

  test('runs the macro after a hold of 1500 ms', async () => {
    const {radio, onEnd} = await startHoldFixture();
    await advanceTime(1499);
    expect(radio.receivedCommands).toEqual([]);
    await advanceTime(1);
    expect(radio.receivedCommands).toEqual([RAW_COMMAND]);
    expect(onEnd.mock.calls).toEqual([[true]]);
  });

  test.each([
    ['a release', ({queue}) => queue.releaseHold()],
    ['a lost connection', ({radio}) => radio.dropConnection()],
    [
      'going to the background',
      ({queue}) => queue.prepareToClose('Background'),
    ],
  ])('queues nothing after %s at 1400 ms', async (_, endHold) => {
    const fixture = await startHoldFixture();
    await advanceTime(1400);
    endHold(fixture);
    await advanceTime(5000);
    expect(fixture.listStates()).toEqual([]);
    expect(fixture.onEnd.mock.calls).toEqual([[false]]);
  });

  test('does not add up the durations of two holds', async () => {
    const {queue, macro, listStates} = await startHoldFixture();
    await advanceTime(1000);
    queue.startHold(macro, jest.fn());
    await advanceTime(1499);
    expect(listStates()).toEqual([]);
  });

  test('runs the viewed steps when the macro changes during the hold', async () => {
    const {radio, macro} = await startHoldFixture();
    macro.steps[0].value = 'xmit 1';
    await advanceTime(1500);
    expect(radio.receivedCommands).toEqual([RAW_COMMAND]);
  });
});
