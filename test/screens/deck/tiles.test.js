import {fireEvent, screen} from '@testing-library/react-native';
import {
  createLayoutRecords,
  createMacroRecords,
} from '../../support/app/records';
import {
  FEED_RECORDS,
  renderConnectedApp,
  TABLET_SIZE,
} from '../../support/app/renderApp';
import {
  advanceTime,
  getControl,
  getFrequencyText,
  moveSlider,
  runScreenReaderAction,
  tapControls,
  triggerEvent,
  waitForBandChange,
} from '../../support/app/userActions';

const MACRO_RECORDS = createMacroRecords({
  Quiet: [['afGain', 5]],
  Carrier: [['raw', 'transmit tune 1']],
});

test.each([
  [['CW'], ['slice set 0 mode=CW']],
  [['Filter 1.8 kHz'], ['filt 0 100 1900']],
  [['20 m'], []],
  [['RIT'], ['slice set 0 rit_on=1']],
  [
    ['RIT offset 0 Hz', '−10 Hz'],
    ['slice set 0 rit_freq=-10', 'slice set 0 rit_on=1'],
  ],
  [
    ['XIT offset 0 Hz', '+5 kHz', 'Zero'],
    [
      'slice set 0 xit_freq=5000',
      'slice set 0 xit_on=1',
      'slice set 0 xit_freq=0',
      'slice set 0 xit_on=0',
    ],
  ],
  [['Mute'], ['slice set 0 audio_mute=1']],
  [['AGC Med', 'Fast'], ['slice set 0 agc_mode=fast']],
  [
    ['Preamp +8 dB', '+32 dB'],
    [
      'display pan rfgain_info 0x40000000',
      'display pan set 0x40000000 rfgain=32',
    ],
  ],
  [['NR, noise reduction'], ['slice set 0 nr=1']],
  [['NB, noise blanker'], ['slice set 0 nb=1']],
  [['ANF, automatic notch filter'], ['slice set 0 anf=1']],
])('tapping %j sends %j', async (controlNames, expectedCommands) => {
  const {radio} = await renderConnectedApp({
    records: createLayoutRecords('noise'),
  });

  await tapControls(...controlNames);

  expect(radio.receivedCommands).toEqual(expectedCommands);
});

test.each([
  ['AF gain', 'slice set 0 audio_level=30'],
  ['AGC threshold', 'slice set 0 agc_threshold=30'],
])('the %s slider sends "%s"', async (label, expectedCommand) => {
  const {radio} = await renderConnectedApp({
    records: createLayoutRecords('noise'),
  });

  await moveSlider(label, 30);

  expect(radio.receivedCommands).toEqual([expectedCommand]);
});

test('a screen reader adjusts a slider', async () => {
  const {radio} = await renderConnectedApp();

  await runScreenReaderAction('AF gain', 'decrement');

  expect(radio.receivedCommands).toEqual(['slice set 0 audio_level=45']);
});

test('a band key shows the antenna that the radio recalls', async () => {
  await renderConnectedApp();

  await tapControls('40 m');
  await waitForBandChange();

  expect(screen.getByText(/ANT2/)).toBeOnTheScreen();
});

test('keeps the Deck on screen while the radio recreates the slice', async () => {
  await renderConnectedApp();

  await tapControls('40 m');

  expect(getControl('Slice A')).toBeChecked();
});

test('says that FM has no filter presets', async () => {
  await renderConnectedApp();

  await tapControls('FM');

  expect(screen.getByText('The filter is fixed in FM.')).toBeOnTheScreen();
});

test('the Signal tile shows the level from the meter packets', async () => {
  await renderConnectedApp({size: TABLET_SIZE});

  await advanceTime(200);

  expect(screen.getByLabelText(/^Signal: S\d/)).toBeOnTheScreen();
});

test('the Signal tile unsubscribes when another tab shows', async () => {
  const {radio} = await renderConnectedApp({size: TABLET_SIZE});

  await tapControls('Macros tab');

  expect(radio.receivedCommands).toEqual(['unsub meter all']);
});

test('the Macros tile runs a Safe macro', async () => {
  const {radio} = await renderConnectedApp({
    size: TABLET_SIZE,
    records: MACRO_RECORDS,
  });

  await tapControls('Run Quiet, Safe');

  expect(radio.receivedCommands).toEqual(['slice set 0 audio_level=5']);
});

test('the Macros tile hides a raw macro that was stored as Safe', async () => {
  await renderConnectedApp({size: TABLET_SIZE, records: MACRO_RECORDS});

  expect(screen.getAllByLabelText(/^Run /)).toEqual([
    getControl('Run Quiet, Safe'),
  ]);
});

test('the Spots tile lists needed spots first', async () => {
  const {sendSpots} = await renderConnectedApp({
    size: TABLET_SIZE,
    statusByCall: {K1ABC: 'Worked'},
  });

  await sendSpots({dxCall: '3B9ABC'});
  await sendSpots({dxCall: 'K1ABC'});

  expect(screen.getAllByLabelText(/kHz.*by W3ABC/)[0]).toHaveTextContent(
    /^3B9ABC/,
  );
});

test('two taps go from a spot "UP 2" to its frequency, mode and XIT', async () => {
  const {radio, sendSpots} = await renderConnectedApp({
    size: TABLET_SIZE,
    records: FEED_RECORDS,
  });
  await sendSpots({dxCall: '3B9ABC', frequencyKHz: 21_025, comment: 'UP 2'});

  await tapControls(/^3B9ABC/);
  await waitForBandChange();
  expect(getControl('XIT')).not.toBeChecked();
  await tapControls('Set XIT +2 kHz');

  expect(getFrequencyText()).toBe('21.025000');
  expect(radio.state.slices.find(slice => slice.letter === 'A')).toMatchObject({
    frequencyHz: 21_025_000,
    mode: 'CW',
    xitOn: true,
    xitHz: 2000,
  });
});

test('no control of any tile keys the transmitter or changes its power', async () => {
  const records = {
    ...createLayoutRecords('noise', 'signal', 'macros', 'spots'),
    ...MACRO_RECORDS,
    ...FEED_RECORDS,
  };
  const {radio, sendSpots} = await renderConnectedApp({records});
  await sendSpots({comment: 'xmit 1'});
  const tileControls = screen
    .getAllByRole(/^(button|radio|switch)$/)
    .filter(
      ({props}) =>
        !/ tab$|^Connection|^Edit layout|^Radio/.test(props.accessibilityLabel),
    );

  // In reverse, so that filters precede modes and the lock comes late.
  for (const control of tileControls.reverse()) {
    await triggerEvent(() => fireEvent.press(control));
    await waitForBandChange();
  }

  const allowedPattern =
    /^(slice (tune|lock) |filt |display pan (rfgain_info|set \w+ (band|rfgain)=)|slice set \d (mode|active|[rx]it_on|audio_\w+|nr|nb|anf)=)/;
  expect(radio.receivedCommands.length).toBeGreaterThan(25);
  expect(
    radio.receivedCommands.filter(command => !allowedPattern.test(command)),
  ).toEqual([]);
});
