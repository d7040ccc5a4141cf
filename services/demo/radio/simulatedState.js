import {computeFilterEdges} from '../../../utils/filters';

export const RF_GAIN_RANGE = {lowDb: -8, highDb: 32, stepDb: 8};

const FM_FILTER = {filterLo: -8000, filterHi: 8000};

/** The modes in a FLEX-6600's `mode_list`, with their initial filter widths. */
export const DEFAULT_WIDTHS_HZ = {
  LSB: 2700,
  USB: 2700,
  AM: 6000,
  CW: 400,
  DIGL: 3000,
  DIGU: 3000,
  SAM: 6000,
  FM: null,
  NFM: null,
  DFM: 12_000,
  RTTY: 300,
};

const BAND_DEFAULTS = {
  160: [1_900_000, 'LSB', 'ANT2'],
  80: [3_750_000, 'LSB', 'ANT2'],
  60: [5_357_000, 'USB', 'ANT2'],
  40: [7_150_000, 'LSB', 'ANT2'],
  30: [10_120_000, 'CW', 'ANT2'],
  20: [14_200_000, 'USB', 'ANT1'],
  17: [18_130_000, 'USB', 'ANT1'],
  15: [21_300_000, 'USB', 'ANT1'],
  12: [24_950_000, 'USB', 'ANT1'],
  10: [28_400_000, 'USB', 'ANT1'],
  6: [50_125_000, 'USB', 'ANT1'],
};

export function getDefaultFilter(mode) {
  return computeFilterEdges({mode}, DEFAULT_WIDTHS_HZ[mode]) ?? FM_FILTER;
}

/** Returns the settings of a band that was never used, or null if unknown. */
export function getBandDefaults(band) {
  if (!Object.hasOwn(BAND_DEFAULTS, band)) {
    return null;
  }
  const [frequencyHz, mode, antenna] = BAND_DEFAULTS[band];
  return {
    frequencyHz,
    mode,
    ...getDefaultFilter(mode),
    rxAntenna: antenna,
    txAntenna: antenna,
  };
}

const STATION_HANDLE = 0x1a2b3c4d;

/** Returns a complete slice at 14.074 MHz USB, with `overrides` applied. */
export function createSimulatedSlice(overrides) {
  return {
    index: 0,
    ...getBandDefaults(20),
    frequencyHz: 14_074_000,
    stationHandle: STATION_HANDLE,
    letter: 'A',
    panadapterId: 0x40000000,
    ritOn: false,
    ritHz: 0,
    xitOn: false,
    xitHz: 0,
    agc: 'med',
    agcThreshold: 65,
    isLocked: false,
    isTxSlice: true,
    isActive: true,
    afGain: 50,
    isMuted: false,
    anfOn: false,
    nrOn: false,
    nbOn: false,
    rttyShiftHz: 170,
    diglOffsetHz: 2210,
    diguOffsetHz: 1500,
    ...overrides,
  };
}

/** The mutable state of a radio with one station, on two panadapters. */
export function createSimulatedState(stationName) {
  return {
    stations: [
      {
        handle: STATION_HANDLE,
        clientId: '5D1A7C0E-0000-4000-8000-00000000D1A1',
        name: stationName,
      },
    ],
    panadapters: [
      {id: 0x40000000, band: '20', rfGainDb: 8},
      {id: 0x40000001, band: '40', rfGainDb: 0},
    ],
    slices: [
      createSimulatedSlice(),
      createSimulatedSlice({
        ...getBandDefaults(40),
        index: 1,
        letter: 'B',
        panadapterId: 0x40000001,
        isTxSlice: false,
        isActive: false,
      }),
    ],
    // Keys are "<letter>:<band>" and "<letter>:<mode>".
    bandMemory: new Map(),
    filterMemory: new Map(),
    isTransmitting: false,
    spotsByIndex: new Map(),
    lastSpotIndex: 0,
  };
}
