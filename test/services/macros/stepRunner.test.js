import {createSimulatedState} from '../../../services/demo/radio/simulatedState';
import {connectQueueFixture} from '../../support/macroQueueFixture';
import {advanceTime} from '../../support/radioFixtures';

const BAND_COMMAND = 'display pan set 0x40000000 band=40';
const OTHER_BAND_STEP = ['frequency', 7_074_000];
// The simulator only acknowledges this, so a test decides when the radio keys.
const LATE_KEYING_STEP = ['raw', 'cw key 1'];

beforeEach(() => jest.useFakeTimers());

test('a frequency step across bands sends band, the previous mode, then tune', async () => {
  const {radio, runSteps} = await connectQueueFixture();
  await runSteps([OTHER_BAND_STEP]);
  await advanceTime(1000);
  expect(radio.receivedCommands).toEqual([
    BAND_COMMAND,
    'slice set 0 mode=USB',
    'slice tune 0 7.074000',
  ]);
});

test('continues on the successor slice when its index differs', async () => {
  const {radio, runSteps} = await connectQueueFixture();
  const [removedSlice] = radio.state.slices;
  await runSteps([OTHER_BAND_STEP, ['afGain', 10]]);
  removedSlice.index = 2;
  await advanceTime(1000);
  expect(radio.receivedCommands.slice(1)).toEqual([
    'slice set 2 mode=USB',
    'slice tune 2 7.074000',
    'slice set 2 audio_level=10',
  ]);
});

test('a Pending item follows its slice through an earlier band change', async () => {
  const {runSteps, getSlice} = await connectQueueFixture();
  await runSteps([OTHER_BAND_STEP]);
  await runSteps([['afGain', 10]]);
  await advanceTime(1000);
  expect(getSlice()).toMatchObject({frequencyHz: 7_074_000, afGain: 10});
});

test('stays on its slice when another one is selected', async () => {
  const {radio, runSteps} = await connectQueueFixture();
  await runSteps([
    ['wait', 100],
    ['afGain', 10],
  ]);
  radio.runDesktopCommand('slice set 1 active=1');
  await advanceTime(100);
  expect(radio.receivedCommands).toEqual(['slice set 0 audio_level=10']);
});

test('fails when its slice was closed', async () => {
  const {radio, runSteps, queueState} = await connectQueueFixture();
  await runSteps([
    ['wait', 100],
    ['afGain', 10],
  ]);
  radio.sendStatus('slice 0 in_use=0');
  await advanceTime(100);
  expect(queueState.items).toMatchObject([
    {state: 'Failed', error: 'That slice was closed.'},
  ]);
});

test('fails when the user declines to move the transmit slice', async () => {
  const state = createSimulatedState('Desk PC');
  state.slices[0].isTxSlice = false;
  Object.assign(state.slices[1], {isTxSlice: true, panadapterId: 0x40000000});
  const {radio, runSteps, listStates} = await connectQueueFixture({
    state,
    confirmBandChange: async () => false,
  });
  await runSteps([OTHER_BAND_STEP]);
  expect(listStates()).toEqual(['Failed']);
  expect(radio.receivedCommands).toEqual([]);
});

test('shows the effect of a raw slice command that has no echo', async () => {
  const {runGuardedSteps, getSlice} = await connectQueueFixture();
  await runGuardedSteps([['raw', 'slice t 0 14.1']]);
  expect(getSlice().frequencyHz).toBe(14_100_000);
});

test('sends no raw command after 3000 ms without a line from the radio', async () => {
  const {radio, runGuardedSteps, queueState} = await connectQueueFixture();
  radio.setSilent(true);
  await advanceTime(1500);
  await runGuardedSteps([['raw', 'xmit 1']]);
  expect(queueState.items).toMatchObject([
    {state: 'Failed', error: 'The radio stopped answering.'},
  ]);
  expect(radio.receivedCommands).toEqual([]);
});

test('does not key during the band change of a cancelled item', async () => {
  const {radio, runSteps, runGuardedSteps, cancelItem} =
    await connectQueueFixture();
  await runSteps([['wait', 1400], OTHER_BAND_STEP]);
  await runGuardedSteps([['raw', 'xmit 1']]);
  await cancelItem();
  expect(radio.receivedCommands).toEqual([BAND_COMMAND]);
  await advanceTime(1000);
  expect(radio.receivedCommands).toEqual([BAND_COMMAND, 'xmit 1']);
});

describe('when the interlock status follows the reply to a raw step', () => {
  test('sends no band command in the next step', async () => {
    const {radio, runGuardedSteps, setTransmitting, listStates} =
      await connectQueueFixture();
    await runGuardedSteps([LATE_KEYING_STEP, OTHER_BAND_STEP]);
    await advanceTime(900);
    await setTransmitting(true);
    await advanceTime(1000);
    expect(listStates()).toEqual(['Failed']);
    expect(radio.receivedCommands).not.toContain(BAND_COMMAND);
  });

  test('sends no mode command for the next unconfirmed macro', async () => {
    const {runSteps, runGuardedSteps, setTransmitting, listStates} =
      await connectQueueFixture();
    await runGuardedSteps([LATE_KEYING_STEP]);
    await runSteps([['mode', 'CW']]);
    await setTransmitting(true);
    await advanceTime(1000);
    expect(listStates()).toEqual(['Done', 'Failed']);
  });
});

test('changes the band 1000 ms after a raw step that did not key', async () => {
  const {radio, runGuardedSteps} = await connectQueueFixture();
  await runGuardedSteps([['raw', 'transmit set rfpower=10'], OTHER_BAND_STEP]);
  await advanceTime(1000);
  expect(radio.receivedCommands).toContain(BAND_COMMAND);
});
