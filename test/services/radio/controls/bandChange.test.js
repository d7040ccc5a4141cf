import {createSimulatedState} from '../../../../services/demo/radio/simulatedState';
import {
  advanceTime,
  connectRadioFixture,
  listErrorCodes,
  recordSliceValues,
  turnKnob,
} from '../../../support/radioFixtures';

jest.useFakeTimers();

const BAND_COMMAND = 'display pan set 0x40000000 band=40';

test('sends the band command and shows the antenna of that band', async () => {
  const {radio, controls, getSlice} = await connectRadioFixture();

  controls.selectBand('40m');
  await advanceTime(1000);

  expect(radio.takeCommands()).toEqual([BAND_COMMAND]);
  expect(getSlice()).toMatchObject({frequencyHz: 7_150_000, rxAntenna: 'ANT2'});
});

test('sends nothing for the current band', async () => {
  const {radio, controls} = await connectRadioFixture();

  await controls.selectBand('20m');

  expect(radio.takeCommands()).toEqual([]);
});

test.each([
  [
    {frequencyHz: 7_010_000, mode: 'CW'},
    [BAND_COMMAND, 'slice set 0 mode=CW', 'slice tune 0 7.010000'],
  ],
  [
    {frequencyHz: 7_074_000, mode: 'USB'},
    [BAND_COMMAND, 'slice set 0 mode=USB', 'slice tune 0 7.074000'],
  ],
  [{frequencyHz: 7_010_000}, [BAND_COMMAND, 'slice tune 0 7.010000']],
  [{frequencyHz: 14_200_000, mode: 'USB'}, ['slice tune 0 14.200000']],
  [{frequencyHz: 10_000_000}, ['slice tune 0 10.000000']],
])('tunes from 20 m USB to %j', async (target, expectedCommands) => {
  const {radio, controls} = await connectRadioFixture();

  controls.tuneTo(target);
  await advanceTime(1000);

  expect(radio.takeCommands()).toEqual(expectedCommands);
});

describe.each(['A', 'C'])(
  'when the slice returns as index 5, letter %s',
  letter => {
    async function changeBand({radio, controls}) {
      radio.rejectStep(1, 'success');
      controls.selectBand('40m');
      await advanceTime();
      radio.sendStatus('slice 0 in_use=0');
      await advanceTime(300);
      radio.sendStatus(
        `slice 5 in_use=1 RF_frequency=7.010000 client_handle=0x1A2B3C4D index_letter=${letter} mode=CW pan=0x40000000 active=1`,
      );
      await advanceTime(3000);
    }

    test('selects it without an empty view in between', async () => {
      const fixture = await connectRadioFixture();
      const indexes = recordSliceValues(fixture.session, 'index');

      await changeBand(fixture);

      expect(indexes).toEqual([0, 5]);
    });

    test('discards a tune that was waiting for the removed slice', async () => {
      const fixture = await connectRadioFixture();
      turnKnob(fixture.controls, 1);
      turnKnob(fixture.controls, 1);
      await advanceTime();

      await changeBand(fixture);

      expect(fixture.radio.takeCommands()).toEqual([
        'slice tune 0 14.074100',
        BAND_COMMAND,
      ]);
    });

    test('continues a gesture on it', async () => {
      const fixture = await connectRadioFixture();
      const gesture = fixture.controls.beginTuning();
      await changeBand(fixture);

      gesture.applyDetents(1, 100);
      await advanceTime();

      expect(fixture.radio.takeCommands().at(-1)).toBe('slice tune 5 7.010100');
    });
  },
);

test.each([
  ['discards a detent', controls => turnKnob(controls, 1), []],
  [
    'defers a setting',
    controls => controls.setControl('nrOn', true),
    ['slice set 0 nr=1'],
  ],
  [
    'computes a filter for the new mode',
    controls => controls.setFilterWidth(1800),
    ['filt 0 -1900 -100'],
  ],
  [
    'defers another band',
    controls => controls.selectBand('80m'),
    ['display pan set 0x40000000 band=80'],
  ],
])(
  'while the slice is being recreated, %s',
  async (_, performAction, expectedCommands) => {
    const {radio, controls, errors} = await connectRadioFixture();
    controls.selectBand('40m');
    await advanceTime(100);

    performAction(controls);
    await advanceTime(1000);

    expect(radio.takeCommands()).toEqual([BAND_COMMAND, ...expectedCommands]);
    expect(errors).toEqual([]);
  },
);

test.each([
  ['no slice appears within 2 s', 'success', 'bandChangeTimeout'],
  ['the band command is refused', 'valueOutOfRange', 'valueOutOfRange'],
])('does not tune when %s', async (_, resultName, expectedCode) => {
  const {radio, controls, errors} = await connectRadioFixture();
  radio.rejectStep(1, resultName);

  controls.tuneTo({frequencyHz: 7_010_000});
  await advanceTime(2000);

  expect(listErrorCodes(errors)).toEqual([expectedCode]);
  expect(radio.takeCommands()).toEqual([BAND_COMMAND]);
});

test('refuses the band of a slice without a panadapter', async () => {
  const {radio, controls, errors} = await connectRadioFixture();
  radio.sendStatus('slice 0 pan=0x00000000');
  await advanceTime();

  await controls.selectBand('40m');

  expect(listErrorCodes(errors)).toEqual(['noPanadapter']);
});

describe('when another slice on the panadapter is the transmit slice', () => {
  async function requestBand(confirmBandChange) {
    const state = createSimulatedState('Desk PC');
    state.slices[0].isTxSlice = false;
    Object.assign(state.slices[1], {isTxSlice: true, panadapterId: 0x40000000});
    const fixture = await connectRadioFixture({
      state,
      confirmBandChange: async question =>
        confirmBandChange(question, fixture.radio),
    });
    const txSliceId = fixture.getView().slices[1].id;
    fixture.controls.selectBand('40m');
    await advanceTime(1000);
    return {...fixture, txSliceId};
  }

  test('names that slice and the band in the question', async () => {
    const confirmBandChange = jest.fn();

    await requestBand(confirmBandChange);

    expect(confirmBandChange.mock.calls[0][0]).toMatchObject({
      txSlice: {letter: 'B'},
      bandName: '40m',
    });
  });

  test.each([
    [true, [BAND_COMMAND]],
    [false, []],
  ])('the answer %s sends %j', async (isConfirmed, expectedCommands) => {
    const {radio} = await requestBand(() => isConfirmed);

    expect(radio.takeCommands()).toEqual(expectedCommands);
  });

  test('sends nothing when transmission starts before the answer', async () => {
    const {radio, errors} = await requestBand((_, fakeRadio) => {
      fakeRadio.setTransmitting(true);
      return new Promise(resolve => setTimeout(resolve, 100, true));
    });

    expect(listErrorCodes(errors)).toEqual(['transmitting']);
    expect(radio.takeCommands()).toEqual([]);
  });

  test('finds the successor of that slice when it is reported later', async () => {
    const {radio, connection, txSliceId} = await requestBand((_, fakeRadio) => {
      fakeRadio.rejectStep(1, 'success');
      return true;
    });
    const fields =
      'in_use=1 RF_frequency=7.1 client_handle=0x1A2B3C4D pan=0x40000000';
    radio.sendStatus('slice 0 in_use=0');
    radio.sendStatus('slice 1 in_use=0');

    radio.sendStatus(`slice 2 ${fields} index_letter=A`);
    await advanceTime(50);
    radio.sendStatus(`slice 3 ${fields} index_letter=B`);
    await advanceTime();

    expect(connection.controller.getSlice(txSliceId).index).toBe(3);
  });
});
