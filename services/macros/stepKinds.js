import * as z from 'zod';
import {MAX_FILTER_WIDTH_HZ, MIN_FILTER_WIDTH_HZ} from '../../utils/filters';
import {
  formatHertz,
  formatMegahertz,
  formatNumber,
  formatOffset,
} from '../../utils/formatting';
import {
  FREQUENCY_INPUT_ERROR,
  parseFrequencyHz,
  parseHertz,
} from '../../utils/frequencyInput';
import {getRawCommandError, normalizeRawCommand} from '../../utils/rawCommands';
import {RADIO_MODES} from '../../utils/modes';
import {
  MAX_FREQUENCY_HZ,
  MAX_OFFSET_HZ,
  MIN_FREQUENCY_HZ,
} from '../../utils/tuning';
import {createRangeSchema} from '../../utils/validation';
import {
  planFilter,
  planOffset,
  planTuning,
} from '../radio/controls/changePlans';
import {SLICE_SNAPSHOT_COMMAND} from '../radio/controls/sliceControls';

const MAX_WAIT_MS = 60_000;
const MILLISECONDS_PATTERN = /^(\d+|\d{1,2}[.,]\d{3})(?:ms)?$/i;

function parseMilliseconds(text) {
  const match = MILLISECONDS_PATTERN.exec(text.replace(/\s/g, ''));
  return match && Number(match[1].replace(/[.,]/, ''));
}

// The radio does not echo a slice change to its sender, so the app asks for it.
function listRawCommands(command) {
  return /^\s*(slice|filt)\s/i.test(command)
    ? [command, SLICE_SNAPSHOT_COMMAND]
    : [command];
}

/**
 * The kinds of macro step. A step is `{kind, value}`.
 *
 * - `input` describes the editor: type "text", "choice" or "slider".
 * - One of `planChanges(slice, value)`, `listCommands(value)` or
 *   `getDelayMs(value)` defines the effect, for both the run and the dry run.
 * - `isGuarded` and `needsCaution` feed the safety class.
 */
export const STEP_KINDS = {
  frequency: {
    label: 'Set frequency',
    valueSchema: createRangeSchema(
      MIN_FREQUENCY_HZ,
      MAX_FREQUENCY_HZ,
      FREQUENCY_INPUT_ERROR,
    ),
    formatValue: frequencyHz => `${formatMegahertz(frequencyHz)} MHz`,
    input: {
      type: 'text',
      label: 'Frequency (MHz or kHz)',
      inputMode: 'decimal',
      parseText: parseFrequencyHz,
      formatText: formatMegahertz,
    },
    planChanges: (slice, frequencyHz) =>
      planTuning(slice, {frequencyHz, mode: slice.mode}),
    needsCaution: true,
  },
  mode: {
    label: 'Set mode',
    valueSchema: z.enum(RADIO_MODES, 'Choose a mode.'),
    formatValue: String,
    input: {type: 'choice', label: 'Mode', choices: RADIO_MODES},
    planChanges: (slice, mode) => [{control: 'mode', value: mode}],
    needsCaution: true,
  },
  filter: {
    label: 'Set filter',
    valueSchema: createRangeSchema(
      MIN_FILTER_WIDTH_HZ,
      MAX_FILTER_WIDTH_HZ,
      `Enter a width from ${MIN_FILTER_WIDTH_HZ} to ${formatNumber(MAX_FILTER_WIDTH_HZ)} Hz.`,
    ),
    formatValue: formatHertz,
    input: {
      type: 'text',
      label: 'Filter width (Hz)',
      inputMode: 'numeric',
      parseText: parseHertz,
    },
    planChanges: planFilter,
  },
  rit: {
    label: 'Set RIT',
    valueSchema: createRangeSchema(
      -MAX_OFFSET_HZ,
      MAX_OFFSET_HZ,
      `Enter an offset of up to ${formatNumber(MAX_OFFSET_HZ)} Hz, such as 120 or -50.`,
    ),
    formatValue: offsetHz => (offsetHz === 0 ? 'Off' : formatOffset(offsetHz)),
    // The numeric keypads of iOS have no minus sign.
    input: {
      type: 'text',
      label: 'Offset (Hz, 0 for off)',
      inputMode: 'text',
      parseText: parseHertz,
    },
    planChanges: (slice, offsetHz) => planOffset('rit', offsetHz),
  },
  afGain: {
    label: 'Set AF gain',
    valueSchema: createRangeSchema(0, 100, 'Choose a level from 0 to 100.'),
    formatValue: String,
    input: {
      type: 'slider',
      label: 'AF gain',
      min: 0,
      max: 100,
      defaultValue: 50,
    },
    planChanges: (slice, afGain) => [{control: 'afGain', value: afGain}],
  },
  wait: {
    label: 'Wait',
    valueSchema: createRangeSchema(
      0,
      MAX_WAIT_MS,
      `Enter 0 to ${formatNumber(MAX_WAIT_MS)} milliseconds.`,
    ),
    formatValue: delayMs => `${formatNumber(delayMs)} ms`,
    input: {
      type: 'text',
      label: 'Time (ms)',
      inputMode: 'numeric',
      parseText: parseMilliseconds,
    },
    getDelayMs: delayMs => delayMs,
  },
  raw: {
    label: 'Raw command',
    valueSchema: z.string().refine(text => !getRawCommandError(text), {
      error: issue => getRawCommandError(issue.input),
    }),
    formatValue: String,
    input: {
      type: 'text',
      label: 'Command',
      hint: 'Sent as typed. It can key the transmitter, so the macro becomes Guarded.',
      inputMode: 'text',
      parseText: normalizeRawCommand,
    },
    listCommands: listRawCommands,
    isGuarded: true,
  },
};
