import {
  advanceTime,
  connectRadioFixture,
  listErrorCodes,
  recordSliceValues,
  sendEcho,
  turnKnob,
} from '../../../support/radioFixtures';

jest.useFakeTimers();

describe.each([
  ['disabled', null],
  ['immediate', 0],
  ['delayed', 250],
])('with echo %s', (_, echoDelayMs) => {
  test('the readout only increases during upward tuning', async () => {
    const {session, controls} = await connectRadioFixture({echoDelayMs});
    const frequenciesHz = recordSliceValues(session, 'frequencyHz');

    for (let turnIndex = 0; turnIndex < 4; turnIndex++) {
      turnKnob(controls, 1);
      controls.setControl('isMuted', turnIndex % 2 === 0);
      await advanceTime(100);
    }
    await advanceTime(2000);

    expect(frequenciesHz).toEqual([
      14_074_100, 14_074_200, 14_074_300, 14_074_400,
    ]);
  });

  test('the view equals the radio after a burst of changes', async () => {
    const {radio, controls, getSlice} = await connectRadioFixture({
      echoDelayMs,
    });

    controls.setControl('isMuted', true);
    controls.setControl('isMuted', false);
    controls.setControl('afGain', 20);
    controls.setControl('afGain', 30);
    controls.setOffset('rit', -120);
    await advanceTime(2000);

    expect(getSlice()).toMatchObject({
      ...radio.state.slices[0],
      afGain: 30,
      ritHz: -120,
    });
  });

  test('a filter set before the reply to a mode change stays in the view', async () => {
    const {controls, getSlice} = await connectRadioFixture({echoDelayMs});

    controls.setControl('mode', 'CW');
    controls.setFilterWidth(100);
    await advanceTime(2000);

    expect(getSlice()).toMatchObject({mode: 'CW', filterLo: -50, filterHi: 50});
  });
});

describe('a status that the app caused', () => {
  test('wins when the radio adjusted the value', async () => {
    const {radio, controls, getSlice} = await connectRadioFixture();
    radio.delayStep(1, 100);

    controls.setFilterWidth(3300);
    sendEcho(radio, 'slice 0 filter_lo=100 filter_hi=3000');
    await advanceTime(100);

    expect(getSlice().filterHi).toBe(3000);
  });

  test('sets the AGC threshold of a new mode just after a slider move', async () => {
    const {radio, controls, getSlice} = await connectRadioFixture();
    await controls.setControl('agcThreshold', 40);

    await controls.setControl('mode', 'CW');
    sendEcho(radio, 'slice 0 agc_mode=med agc_threshold=55');
    await advanceTime();

    expect(getSlice().agcThreshold).toBe(55);
  });
});

describe('replies', () => {
  test('a refusal reverts the change with a message', async () => {
    const {radio, session, controls, errors} = await connectRadioFixture();
    const gains = recordSliceValues(session, 'afGain');
    radio.rejectStep(1);

    await controls.setControl('afGain', 80);

    expect(gains).toEqual([80, 50]);
    expect(listErrorCodes(errors)).toEqual(['valueOutOfRange']);
  });

  test('a timeout reverts the change with a message', async () => {
    const {radio, controls, errors, getSlice} = await connectRadioFixture();
    radio.setSilent(true);

    controls.setControl('afGain', 80);
    await advanceTime(2000);

    expect(getSlice().afGain).toBe(50);
    expect(listErrorCodes(errors)).toEqual(['replyTimeout']);
  });

  test('a command that completes after its timeout reaches the view', async () => {
    const {radio, controls, getSlice} = await connectRadioFixture();
    radio.delayStep(1, 3000);

    turnKnob(controls, 1);
    await advanceTime(3000);

    expect(getSlice().frequencyHz).toBe(14_074_100);
  });

  test('the refusal of an earlier value does not revert a later one', async () => {
    const {radio, session, controls} = await connectRadioFixture();
    const agcModes = recordSliceValues(session, 'agc');
    radio.rejectStep(1);

    controls.setControl('agc', 'slow');
    controls.setControl('agc', 'fast');
    await advanceTime();

    expect(agcModes).toEqual(['slow', 'fast']);
  });

  test('the later value stays when the replies arrive out of order', async () => {
    const {radio, session, controls} = await connectRadioFixture();
    const agcModes = recordSliceValues(session, 'agc');
    radio.delayStep(1, 500);

    controls.setControl('agc', 'slow');
    controls.setControl('agc', 'fast');
    await advanceTime(500);

    expect(agcModes).toEqual(['slow', 'fast']);
  });
});

describe('the selected slice', () => {
  test('becomes the active slice of the station', async () => {
    const {radio, controls, getView, getSlice} = await connectRadioFixture();

    await controls.selectSlice(getView().slices[1].id);

    expect(radio.takeCommands()).toEqual(['slice set 1 active=1']);
    expect(getSlice().letter).toBe('B');
  });

  test('follows the desktop client', async () => {
    const {radio, getSlice} = await connectRadioFixture();

    radio.sendStatus('slice 1 active=1');
    await advanceTime();

    expect(getSlice().letter).toBe('B');
  });

  test('is the last one tapped while both replies are pending', async () => {
    const {controls, getView, getSlice} = await connectRadioFixture();
    const [sliceA, sliceB] = getView().slices;

    controls.selectSlice(sliceB.id);
    controls.selectSlice(sliceA.id);

    expect(getSlice().letter).toBe('A');
  });

  test('is not changed by the status of another slice', async () => {
    const {radio, controls, getView, getSlice} = await connectRadioFixture();
    await controls.selectSlice(getView().slices[1].id);
    await controls.setControl('isMuted', true);

    radio.sendStatus('slice 0 audio_mute=0');
    await advanceTime();

    expect(getSlice()).toMatchObject({letter: 'B', isMuted: true});
  });
});
