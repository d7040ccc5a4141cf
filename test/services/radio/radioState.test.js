import {parseRadioLine} from '../../../services/radio/protocol/radioLine';
import {
  applyStatus,
  INITIAL_RADIO_STATE,
  listStationSlices,
} from '../../../services/radio/state/radioState';

const SLICE_STATUS =
  'slice 3 in_use=1 RF_frequency=7.047510 client_handle=0x0000AB12 index_letter=B rit_on=1 rit_freq=-40 xit_on=0 xit_freq=900 rxant=RX_A mode=DIGL filter_lo=-3000 filter_hi=-20 step=10 agc_mode=slow agc_threshold=42 agc_off_level=10 pan=0x40000001 txant=ANT2 lock=0 tx=1 active=1 audio_level=77 audio_pan=50 audio_mute=0 anf=1 nr=0 nb=1 rtty_shift=200 digl_offset=2000 digu_offset=1400';

function reduceStatuses(...bodies) {
  return bodies
    .map(body => parseRadioLine(`S0|${body}`))
    .reduce(applyStatus, INITIAL_RADIO_STATE);
}

function listSlicesAfter(...bodies) {
  return listStationSlices(reduceStatuses(SLICE_STATUS, ...bodies), 0xab12);
}

describe('slices', () => {
  test('reads every property from its wire key', () => {
    expect(
      listSlicesAfter('display pan 0x40000001 rfgain=16 pre=+16dB'),
    ).toEqual([
      {
        id: 1,
        index: 3,
        frequencyHz: 7_047_510,
        stationHandle: 0xab12,
        letter: 'B',
        ritOn: true,
        ritHz: -40,
        xitOn: false,
        xitHz: 900,
        rxAntenna: 'RX_A',
        mode: 'DIGL',
        filterLo: -3000,
        filterHi: -20,
        agc: 'slow',
        agcThreshold: 42,
        panadapterId: 0x40000001,
        txAntenna: 'ANT2',
        isLocked: false,
        isTxSlice: true,
        isActive: true,
        afGain: 77,
        isMuted: false,
        anfOn: true,
        nrOn: false,
        nbOn: true,
        rttyShiftHz: 200,
        diglOffsetHz: 2000,
        diguOffsetHz: 1400,
        rfGainDb: 16,
        isTransmitting: false,
      },
    ]);
  });

  test('merges a partial update, also above 54 MHz and in a waveform mode', () => {
    expect(
      listSlicesAfter('slice 3 RF_frequency=1296.1 mode=FDVU'),
    ).toMatchObject([{frequencyHz: 1_296_100_000, mode: 'FDVU', afGain: 77}]);
  });

  test('ignores malformed values', () => {
    expect(
      listSlicesAfter(
        'slice 3 RF_frequency=NaN mode="USB tx=1" lock=yes audio_level= pan=1',
      ),
    ).toEqual(listSlicesAfter());
  });

  test('does not restore a removed slice from a late partial update', () => {
    expect(
      listSlicesAfter('slice 3 in_use=0', 'slice 3 RF_frequency=7.1'),
    ).toEqual([]);
  });

  test.each(['slice 3 mode=DIGL nr=0', 'slice 3 dax=1'])(
    'returns the same state for "%s"',
    body => {
      const state = reduceStatuses(SLICE_STATUS);

      expect(applyStatus(state, parseRadioLine(`S0|${body}`))).toBe(state);
    },
  );

  test('orders the slices by letter', () => {
    const slices = listSlicesAfter(
      'slice 4 RF_frequency=7.1 client_handle=0xAB12 index_letter=A',
    );

    expect(slices.map(({index}) => index)).toEqual([4, 3]);
  });
});

describe('transmit state', () => {
  test.each([
    ['PTT_REQUESTED', true],
    ['TRANSMITTING', true],
    ['UNKEY_REQUESTED', true],
    ['READY', false],
    ['RECEIVE', false],
    ['NOT_READY', false],
    ['TX_FAULT', false],
    ['TIMEOUT', false],
    ['STUCK_INPUT', false],
  ])('%s sets isTransmitting to %s', (name, expectedValue) => {
    expect(reduceStatuses(`interlock state=${name}`).isTransmitting).toBe(
      expectedValue,
    );
  });

  test.each([
    'interlock tx_delay=0',
    'interlock state=TRANSM',
    'radio oscillator state=tcxo',
    'slice 0 tx=0',
  ])('"%s" does not end a transmission', body => {
    expect(
      reduceStatuses('interlock state=TRANSMITTING', body).isTransmitting,
    ).toBe(true);
  });

  test('counts a transmission by an unlisted client as that of the station', () => {
    const [slice] = listSlicesAfter(
      'interlock tx_client_handle=0x00009999 state=TRANSMITTING',
    );

    expect(slice.isTransmitting).toBe(true);
  });
});

test('takes the name of a station from a later line', () => {
  const {stationsByHandle} = reduceStatuses(
    'client 0x0000AB12 connected client_id=ID-1',
    'client 0x0000AB12 connected program=Desktop station=Desk\x7fPC',
  );

  expect(Object.values(stationsByHandle)).toEqual([
    {handle: 0xab12, clientId: 'ID-1', name: 'Desk PC'},
  ]);
});

test('merges the flags of wan statuses', () => {
  const {wan} = reduceStatuses(
    'wan server_connected=1 radio_authenticated=1',
    'wan radio_authenticated=0',
  );

  expect(wan).toEqual({isServerConnected: true, isAuthenticated: false});
});
