import {
  applySplitOffer,
  isSplitOfferCurrent,
  tuneToSpot,
} from '../../../services/spots/spotTuner';
import {advanceTime, connectRadioFixture} from '../../support/radioFixtures';
import {createSpotFixture} from '../../support/spotFixtures';

const SETTLE_MS = 1000;
const CW_COMMAND = 'slice set 0 mode=CW';
const OFFSETS_COMMAND =
  'slice set 0 rit_on=1 rit_freq=120 xit_on=1 xit_freq=5000';

beforeEach(() => jest.useFakeTimers());

async function settleAction(action) {
  await Promise.allSettled([action, advanceTime(SETTLE_MS)]);
  return action;
}

async function connectTunerFixture(...desktopCommands) {
  const fixture = await connectRadioFixture();

  async function runDesktopCommands(...commands) {
    commands.forEach(fixture.radio.runDesktopCommand);
    await advanceTime();
  }

  await runDesktopCommands(...desktopCommands);
  return {
    ...fixture,
    runDesktopCommands,
    tapSpot: fields =>
      settleAction(tuneToSpot(fixture.session, createSpotFixture(fields))),
    getRadioSlice: () =>
      fixture.radio.state.slices.find(({letter}) => letter === 'A'),
  };
}

describe('tuning', () => {
  test.each([
    [7160, 'SSB', 'LSB'],
    [28_462, 'SSB', 'USB'],
    [5357, 'SSB', 'USB'],
    [7074, 'FT8', 'DIGU'],
  ])(
    'tunes from 20 m CW to %i %s as %s',
    async (frequencyKHz, comment, mode) => {
      const {tapSpot, getRadioSlice} = await connectTunerFixture(CW_COMMAND);
      await tapSpot({frequencyKHz, comment});
      expect(getRadioSlice()).toMatchObject({
        frequencyHz: frequencyKHz * 1000,
        mode,
      });
    },
  );

  test('sends band, mode, then tune for a spot on another band', async () => {
    const {radio, tapSpot} = await connectTunerFixture();
    await tapSpot({frequencyKHz: 7010, comment: 'CW'});
    expect(radio.receivedCommands).toEqual([
      'display pan set 0x40000000 band=40',
      'slice set 0 mode=CW',
      'slice tune 0 7.010000',
    ]);
  });

  test('sends only a tune for a spot with the same band and mode', async () => {
    const {radio, tapSpot} = await connectTunerFixture(CW_COMMAND);
    await tapSpot({comment: 'CW'});
    expect(radio.receivedCommands).toEqual(['slice tune 0 14.025000']);
  });

  test.each([
    ['spotOutOfRange', [], 144_200],
    ['transmitting', ['xmit 1'], 14_025],
    ['sliceLocked', ['slice lock 0'], 14_025],
  ])(
    'rejects with %s and sends nothing',
    async (code, commands, frequencyKHz) => {
      const {radio, tapSpot} = await connectTunerFixture(
        OFFSETS_COMMAND,
        ...commands,
      );
      await expect(tapSpot({frequencyKHz})).rejects.toMatchObject({code});
      expect(radio.receivedCommands).toEqual([]);
    },
  );

  test('rejects while Lost and does not tune after the reconnect', async () => {
    const {radio, session, tapSpot, getRadioSlice} =
      await connectTunerFixture();
    radio.dropConnection();
    await advanceTime();
    await expect(tapSpot()).rejects.toMatchObject({
      userMessage: expect.stringContaining('not connected'),
    });
    await advanceTime(5000);
    expect(session.getSession().state).toBe('Connected');
    expect(getRadioSlice()).toMatchObject({
      frequencyHz: 14_074_000,
      mode: 'USB',
    });
  });
});

describe('leftover offsets', () => {
  test('switches RIT and XIT off and reports both', async () => {
    const {tapSpot, getRadioSlice} = await connectTunerFixture(OFFSETS_COMMAND);
    expect((await tapSpot()).clearedOffsets).toEqual(['RIT', 'XIT']);
    expect(getRadioSlice()).toMatchObject({ritOn: false, xitOn: false});
  });

  test.each([14_025, 7010])(
    'Undo restores the slice after a split spot at %i',
    async frequencyKHz => {
      const {session, tapSpot, getRadioSlice} =
        await connectTunerFixture(OFFSETS_COMMAND);
      const expectedSlice = {...getRadioSlice()};
      const {splitOffer, undoTuning} = await tapSpot({
        frequencyKHz,
        comment: 'UP 2',
      });
      await applySplitOffer(session, splitOffer);
      await settleAction(undoTuning());
      expect(getRadioSlice()).toEqual(expectedSlice);
    },
  );

  test('Undo rejects after a reconnect', async () => {
    const {radio, tapSpot} = await connectTunerFixture();
    const {undoTuning} = await tapSpot();
    radio.dropConnection();
    await advanceTime(5000);
    await expect(undoTuning()).rejects.toMatchObject({code: 'notConnected'});
  });
});

describe('split', () => {
  test.each(['UP2', 'UP 2', '2 up', 'QSX 14.027'])(
    'offers +2000 Hz for %j without applying it',
    async comment => {
      const {radio, tapSpot} = await connectTunerFixture(CW_COMMAND);
      expect((await tapSpot({comment})).splitOffer.offsetHz).toBe(2000);
      expect(radio.receivedCommands).toEqual(['slice tune 0 14.025000']);
    },
  );

  test('offers nothing for "PILEUP 599"', async () => {
    const {tapSpot} = await connectTunerFixture();
    expect((await tapSpot({comment: 'PILEUP 599'})).splitOffer).toBeNull();
  });

  test('sets the offset before it switches XIT on', async () => {
    const {radio, session, tapSpot} = await connectTunerFixture();
    const {splitOffer} = await tapSpot({frequencyKHz: 7010, comment: 'UP 2'});
    radio.takeCommands();
    await applySplitOffer(session, splitOffer);
    expect(radio.receivedCommands).toEqual([
      'slice set 0 xit_freq=2000',
      'slice set 0 xit_on=1',
    ]);
  });

  test('names the transmit slice when another slice was tuned', async () => {
    const {tapSpot} = await connectTunerFixture('slice set 1 tx=1');
    const {splitOffer, slice, txSlice} = await tapSpot({comment: 'UP 2'});
    expect(isSplitOfferCurrent(splitOffer, slice)).toBe(false);
    expect(txSlice).toMatchObject({letter: 'B', frequencyHz: 7_150_000});
  });

  test.each([
    ['slice tune 0 14.026100', 'splitOfferExpired'],
    ['slice set 1 tx=1', 'splitOfferExpired'],
    ['xmit 1', 'transmitting'],
  ])('after "%s", rejects the offer with %s', async (command, code) => {
    const {session, tapSpot, runDesktopCommands, getRadioSlice} =
      await connectTunerFixture();
    const {splitOffer} = await tapSpot({comment: 'UP 2'});
    await runDesktopCommands(command);
    await expect(applySplitOffer(session, splitOffer)).rejects.toMatchObject({
      code,
    });
    expect(getRadioSlice()).toMatchObject({xitOn: false, xitHz: 0});
  });
});
