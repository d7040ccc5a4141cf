import {
  advanceTime,
  connectRadioFixture,
  listErrorCodes,
  recordSliceValues,
  turnKnob,
} from '../../../support/radioFixtures';

jest.useFakeTimers();

describe('the throttle', () => {
  test('shows a detent before the radio answers', async () => {
    const {controls, getSlice} = await connectRadioFixture();

    turnKnob(controls, 3, 1000);

    expect(getSlice().frequencyHz).toBe(14_077_000);
  });

  test('sends the first value at once, then the latest one every 50 ms', async () => {
    const {radio, controls} = await connectRadioFixture();

    for (let elapsedMs = 0; elapsedMs < 120; elapsedMs += 10) {
      turnKnob(controls, 1);
      await advanceTime(10);
    }
    await advanceTime(1000);

    expect(radio.takeCommands()).toEqual([
      'slice tune 0 14.074100',
      'slice tune 0 14.074500',
      'slice tune 0 14.075000',
      'slice tune 0 14.075200',
    ]);
  });

  test.each([
    ['afGain', 'audio_level'],
    ['agcThreshold', 'agc_threshold'],
    ['ritHz', 'rit_freq'],
    ['xitHz', 'xit_freq'],
  ])('also applies to %s', async (control, key) => {
    const {radio, controls} = await connectRadioFixture();

    [10, 20, 30].forEach(value => controls.setControl(control, value));
    await advanceTime(50);

    expect(radio.takeCommands()).toEqual([
      `slice set 0 ${key}=10`,
      `slice set 0 ${key}=30`,
    ]);
  });

  test('never writes a waiting value after a newer one from a plan', async () => {
    const {radio, controls, connection, getSlice} = await connectRadioFixture();
    controls.setControl('xitHz', 10);
    controls.setControl('xitHz', 20);

    await connection.controller.applyPlan(getSlice().id, () => [
      {control: 'xitHz', value: 2000},
    ]);
    await advanceTime(50);

    expect([getSlice().xitHz, radio.state.slices[0].xitHz]).toEqual([
      2000, 2000,
    ]);
  });
});

describe('a gesture', () => {
  test('hides a late status, so the readout never decreases', async () => {
    const {radio, session, controls} = await connectRadioFixture();
    await controls.tuneTo({frequencyHz: 14_025_000});
    const frequenciesHz = recordSliceValues(session, 'frequencyHz');
    const gesture = controls.beginTuning();

    gesture.applyDetents(10, 100);
    await advanceTime(100);
    radio.sendStatus('slice 0 RF_frequency=14.025300');
    await advanceTime();
    gesture.applyDetents(1, 100);
    gesture.endGesture();
    await advanceTime(100);

    expect(frequenciesHz).toEqual([14_026_000, 14_026_100]);
    expect(radio.takeCommands().at(-1)).toBe('slice tune 0 14.026100');
  });

  test('starts from the frequency that another client set', async () => {
    const {radio, controls, getView} = await connectRadioFixture();
    await controls.selectSlice(getView().slices[1].id);
    turnKnob(controls, 6, 10);
    await advanceTime();

    radio.runDesktopCommand('slice tune 1 7.188000');
    await advanceTime();
    turnKnob(controls, 1);
    await advanceTime(50);

    expect(radio.takeCommands().at(-1)).toBe('slice tune 1 7.188100');
  });

  test('stays on its slice when the selection changes', async () => {
    const {radio, controls} = await connectRadioFixture();
    const gesture = controls.beginTuning();
    radio.runDesktopCommand('slice set 1 active=1');
    await advanceTime();

    gesture.applyDetents(1, 100);
    await advanceTime();

    expect(radio.takeCommands()).toEqual(['slice tune 0 14.074100']);
  });

  test.each([
    ['is removed', []],
    [
      'is removed and its index reused',
      [
        'slice 1 in_use=1 RF_frequency=3.573000 client_handle=0x1A2B3C4D index_letter=B',
      ],
    ],
  ])('moves no slice after its own %s', async (_, laterStatuses) => {
    const {radio, controls, getView} = await connectRadioFixture();
    await controls.selectSlice(getView().slices[1].id);
    const gesture = controls.beginTuning();
    gesture.applyDetents(1, 100);
    gesture.applyDetents(1, 100);
    ['slice 1 in_use=0', ...laterStatuses].forEach(body =>
      radio.sendStatus(body),
    );
    await advanceTime();
    radio.takeCommands();

    const outcome = gesture.applyDetents(1, 100);
    await advanceTime(1000);

    expect(outcome).toBe('discarded');
    expect(radio.takeCommands()).toEqual([]);
  });

  test.each([
    [31_000, -1],
    [54_000_000, 1],
  ])(
    'keeps %i Hz and sends nothing at %i detent',
    async (frequencyHz, detentCount) => {
      const {radio, controls, getSlice} = await connectRadioFixture();
      radio.runDesktopCommand(`slice tune 0 ${frequencyHz / 1e6}`);
      await advanceTime();

      const outcome = turnKnob(controls, detentCount, 10_000);
      await advanceTime(50);

      expect([outcome, getSlice().frequencyHz]).toEqual([
        'outOfRange',
        frequencyHz,
      ]);
      expect(radio.takeCommands()).toEqual([]);
    },
  );

  test('reports the frequency that it left once', async () => {
    const {controls, leftSlices} = await connectRadioFixture();
    const gesture = controls.beginTuning();

    gesture.applyDetents(1, 100);
    gesture.applyDetents(1, 100);

    expect(leftSlices).toMatchObject([{frequencyHz: 14_074_000}]);
  });
});

describe('a locked slice', () => {
  test('reverts the readout during the gesture on result 50000068', async () => {
    const {radio, controls, errors, getSlice} = await connectRadioFixture();
    radio.state.slices[0].isLocked = true;

    controls.beginTuning().applyDetents(1, 100);
    await advanceTime();

    expect(getSlice().frequencyHz).toBe(14_074_000);
    expect(errors).toMatchObject([
      {userMessage: 'The slice is locked. Unlock it to tune.'},
    ]);
  });

  test('receives no part of a frequency change once the lock is known', async () => {
    const {radio, controls, errors} = await connectRadioFixture();
    radio.runDesktopCommand('slice lock 0');
    await advanceTime();

    turnKnob(controls, 1);
    await controls.selectBand('40m');
    await controls.tuneTo({frequencyHz: 14_025_000, mode: 'CW'});

    expect(listErrorCodes(errors)).toEqual(Array(3).fill('sliceLocked'));
    expect(radio.takeCommands()).toEqual([]);
  });
});
