import {TRANSMIT_POLICIES} from '../../../../services/radio/controls/changeGuard';
import {
  advanceTime,
  connectRadioFixture,
  createRadioFixture,
  createTwoStationState,
  listErrorCodes,
  SECOND_STATION,
  turnKnob,
} from '../../../support/radioFixtures';

jest.useFakeTimers();

async function connectTransmitting(options) {
  const fixture = await connectRadioFixture(options);
  fixture.radio.setTransmitting(true);
  await advanceTime();
  return fixture;
}

describe('while the selected slice transmits', () => {
  test.each([
    ['a detent', controls => turnKnob(controls, 1)],
    [
      'a typed frequency',
      controls => controls.tuneTo({frequencyHz: 14_200_000}),
    ],
    ['a band', controls => controls.selectBand('40m')],
    ['a mode', controls => controls.setControl('mode', 'CW')],
    ['the XIT switch', controls => controls.setControl('xitOn', true)],
    ['an XIT offset', controls => controls.setControl('xitHz', 500)],
  ])('%s is discarded with a message', async (_, performAction) => {
    const {radio, controls, errors} = await connectTransmitting();

    await performAction(controls);
    radio.setTransmitting(false);
    await advanceTime(3000);

    expect(listErrorCodes(errors)).toEqual(['transmitting']);
    expect(radio.takeCommands()).toEqual([]);
  });

  test('receive controls work', async () => {
    const {radio, controls} = await connectTransmitting();

    await controls.setOffset('rit', 120);

    expect(radio.takeCommands()).toEqual([
      'slice set 0 rit_freq=120',
      'slice set 0 rit_on=1',
    ]);
  });

  describe('a confirmed macro', () => {
    async function applyConfirmed(change) {
      const {radio, connection, getSlice} = await connectTransmitting();
      await connection.controller.applyPlan(getSlice().id, () => [change], {
        transmitPolicy: TRANSMIT_POLICIES.confirmedMacro,
      });
      return radio.takeCommands();
    }

    test('can tune', async () => {
      expect(
        await applyConfirmed({control: 'frequencyHz', value: 14_075_000}),
      ).toEqual(['slice tune 0 14.075000']);
    });

    test('cannot change the band', async () => {
      await expect(
        applyConfirmed({control: 'band', value: '40m'}),
      ).rejects.toMatchObject({code: 'transmitting'});
    });
  });
});

describe.each([
  [
    'slice',
    ({controls, getView}) => controls.selectSlice(getView().slices[1].id),
    () => undefined,
  ],
  [
    'station',
    ({session}) => session.chooseStation(SECOND_STATION.clientId),
    createTwoStationState,
  ],
])('while another %s transmits', (_, selectReceiver, createState) => {
  async function connectReceiver() {
    const fixture = await connectTransmitting({state: createState()});
    selectReceiver(fixture);
    await advanceTime();
    fixture.radio.takeCommands();
    return fixture;
  }

  test('the selected slice tunes', async () => {
    const {radio, controls} = await connectReceiver();

    turnKnob(controls, 1);
    await advanceTime();

    expect(radio.takeCommands()).toEqual([
      expect.stringMatching(/^slice tune [12] /),
    ]);
  });

  test('the band does not change', async () => {
    const {controls, errors} = await connectReceiver();

    await controls.selectBand('80m');

    expect(listErrorCodes(errors)).toEqual(['transmitting']);
  });
});

test('discards a throttled tune when transmission starts before its write', async () => {
  const {radio, controls, getSlice} = await connectRadioFixture();
  const gesture = controls.beginTuning();
  gesture.applyDetents(1, 100);
  gesture.applyDetents(1, 100);

  radio.setTransmitting(true);
  await advanceTime(1000);

  expect(radio.takeCommands()).toEqual(['slice tune 0 14.074100']);
  expect(getSlice().frequencyHz).toBe(14_074_100);
});

test('stops a plan when transmission starts after its band command', async () => {
  const {radio, controls} = await connectRadioFixture();
  controls.tuneTo({frequencyHz: 7_010_000, mode: 'CW'});
  await advanceTime(100);

  radio.setTransmitting(true);
  await advanceTime(1000);

  expect(radio.takeCommands()).toEqual(['display pan set 0x40000000 band=40']);
});

test('refuses a band change before the radio has reported its state', async () => {
  const {radio, session, transport, controls, errors} = createRadioFixture();
  const subscribeTxStepNumber = 7;
  radio.rejectStep(subscribeTxStepNumber, 'success');
  await session.connect(radio.identity, transport);

  await controls.selectBand('40m');

  expect(listErrorCodes(errors)).toEqual(['transmitStateUnknown']);
});

test.each([
  [14_999, true],
  [15_000, false],
])(
  '%i ms after a transmission, mayBeTransmitting is %s',
  async (elapsedMs, expectedValue) => {
    const {radio, getView} = await connectTransmitting();

    radio.setTransmitting(false);
    await advanceTime(elapsedMs);

    expect(getView().mayBeTransmitting).toBe(expectedValue);
  },
);
