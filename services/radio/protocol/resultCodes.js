export const RESULT_CODES = {
  success: 0,
  unknownProgram: 0x10000002,
  frequencyOutOfRange: 0x5000000c,
  invalidSlice: 0x5000000d,
  unknownCommand: 0x50000015,
  malformedCommand: 0x50000016,
  unknownStream: 0x50000029,
  parameterCount: 0x5000002c,
  badField: 0x5000002d,
  rfGainOutOfRange: 0x50000031,
  badMode: 0x50000032,
  valueOutOfRange: 0x50000033,
  invalidFilter: 0x50000056,
  refusedDuringTransmit: 0x50000060,
  unavailableInMode: 0x50000061,
  sliceLocked: 0x50000068,
  changeRefusedDuringTransmit: 0x50000079,
  unknownSubscription: 0x500000a3,
  unlicensed: 0x50004001,
  tooManyClients: 0xf3000001,
};

const FIRST_ERROR_CODE = 0x50000000;

/** Codes below 0x50000000 are success, information or a warning. */
export function isErrorResult(result) {
  return result >= FIRST_ERROR_CODE;
}

export function formatResultCode(result) {
  return result.toString(16).toUpperCase();
}

/** Returns the key of `result` in RESULT_CODES, or undefined. */
export function findResultName(result) {
  return Object.keys(RESULT_CODES).find(name => RESULT_CODES[name] === result);
}
