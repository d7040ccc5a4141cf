import {findResultName, formatResultCode} from './protocol/resultCodes';

const REFUSED_ON_AIR =
  'The radio does not allow that while it is transmitting.';

// Keys are RadioError codes; those of a refused command are RESULT_CODES names.
const USER_MESSAGES = {
  connectFailed:
    'Could not reach the radio. Check that it is on, and that this device is on the same network and may use it.',
  greetingTimeout: 'Something answered at that address, but not a radio.',
  otherRadio: 'A different radio now answers at that address.',
  connectionClosed: 'The connection to the radio closed.',
  lineTooLong:
    'The radio sent a line over 64 kB, so the connection was closed.',
  silenceTimeout: 'The radio stopped answering.',
  networkLost: 'This device lost its network connection.',
  replyTimeout: 'The radio did not answer within 2 seconds.',
  invalidCommand: 'That command contains characters that cannot be sent.',
  notConnected: 'The radio is not connected. Nothing was sent.',

  noSlice: 'There is no slice to control. Open your desktop client or console.',
  sliceRemoved: 'That slice was closed.',
  noPanadapter:
    'That slice has no panadapter. Open one in your desktop client.',
  transmitting: 'The radio is transmitting, so that change was not sent.',
  transmitStateUnknown:
    'The radio has not yet said whether it is transmitting, so the band was not changed.',
  bandChangeDeclined: 'The band was not changed.',
  bandChangeTimeout: 'The radio did not open a slice on the new band.',
  fixedFilter: 'The filter cannot be changed in this mode.',
  spotOutOfRange: 'ShackDial tunes only from 0.03 to 54 MHz.',
  splitOfferExpired:
    'The transmit slice has left that spot, so XIT was not set.',
  cancelled: 'Cancelled.',
  confirmationRequired: 'This macro needs your confirmation before it runs.',
  dryRunRequired: 'View the dry run of this macro first.',

  frequencyOutOfRange: 'The radio cannot tune to that frequency.',
  invalidSlice: 'The radio has no such slice.',
  unknownCommand: 'The radio does not know that command.',
  malformedCommand: 'The radio could not read that command.',
  parameterCount: 'That command has too many or too few values.',
  badField: 'The radio does not know that setting.',
  rfGainOutOfRange: 'The radio does not have that preamp setting.',
  badMode: 'The radio does not have that mode.',
  valueOutOfRange: 'The radio says that value is out of range.',
  invalidFilter: 'The radio does not accept that filter.',
  refusedDuringTransmit: REFUSED_ON_AIR,
  changeRefusedDuringTransmit: REFUSED_ON_AIR,
  unavailableInMode: 'That is not available in this mode.',
  sliceLocked: 'The slice is locked. Unlock it to tune.',
  unlicensed: 'The radio is not licensed for that feature.',
  tooManyClients: 'The radio has too many clients. Close one and try again.',
};

/** An expected failure. `userMessage` states its cause in the user's words. */
export class RadioError extends Error {
  constructor(code, message, userMessage = USER_MESSAGES[code]) {
    super(message);
    this.name = 'RadioError';
    this.code = code;
    this.userMessage = userMessage;
  }
}

/** Returns the error for a `command` that the radio answered with `result`. */
export function createResultError(command, result) {
  const code = findResultName(result) ?? 'refused';
  const resultText = formatResultCode(result);
  return new RadioError(
    code,
    `"${command}" failed with result ${resultText}`,
    USER_MESSAGES[code] ??
      `The radio refused the command (code ${resultText}).`,
  );
}

export function getUserMessage(error) {
  return error.userMessage ?? `Something went wrong: ${error.message}`;
}

/** Rejection handler for a command whose failure needs no reaction. */
export function ignoreRadioError(error) {
  if (!(error instanceof RadioError)) {
    throw error;
  }
}
