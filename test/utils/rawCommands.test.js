import * as fc from 'fast-check';
import {getRawCommandError, normalizeRawCommand} from '../../utils/rawCommands';
import {assertProperty} from '../support/properties';

const REFUSED_COMMANDS = [
  'client disconnect',
  'client gui',
  'keepalive disable',
  'unsub slice all',
  'file upload 1 update',
  'wan unregister',
  'radio reboot',
  'radio zeroize',
  'radio static_net_params reset',
  'radio set mf_enable=0',
  'radio set enforce_private_ip_connections=0',
];

// A word in any letter case and short form, after any spacing.
function buildWordArbitrary(word) {
  const [name, ...values] = word.split('=');
  return fc
    .tuple(
      fc.string({
        unit: fc.constantFrom(' ', ' ', '\t', '\u00a0'),
        minLength: 1,
        maxLength: 3,
      }),
      fc.mixedCase(fc.constant(name)),
      fc.integer({min: 1, max: name.length}),
    )
    .map(
      ([spacing, text, length]) =>
        spacing + [text.slice(0, length), ...values].join('='),
    );
}

test.each([
  'xmit 1',
  'transmit tune 1',
  'atu start',
  'cw wpm 25',
  'cwx send "client"',
  'filt 0 100 2800',
  'slice t 0 14.1',
  'radio set callsign=N0CALL',
  'profile global load "File"',
  'waveform set FreeDV tx=1',
])('allows %j', command => {
  expect(getRawCommandError(command)).toBeNull();
});

test.each([...REFUSED_COMMANDS, '"client" disconnect'])(
  'refuses %j with its reason',
  command => {
    expect(getRawCommandError(command)).toMatch(/is not allowed: it can /);
  },
);

test('refuses those commands in any letter case, spacing or short form', () => {
  const textArbitrary = fc
    .constantFrom(...REFUSED_COMMANDS)
    .chain(command => fc.tuple(...command.split(' ').map(buildWordArbitrary)))
    .map(words => words.join(''));
  assertProperty(
    fc.property(textArbitrary, text => {
      expect(getRawCommandError(text)).not.toBeNull();
      expect(getRawCommandError(normalizeRawCommand(text))).toContain(
        'is not allowed',
      );
    }),
    1000,
  );
});

test.each([
  ['no text', '  ', 'Enter a command.'],
  ['LF', 'ping\nxmit 1', 'one line'],
  ['CR', 'ping\rxmit 1', 'one line'],
  ['a sequence prefix', 'C1|xmit 1', 'prefix'],
  ['NUL', 'ping\0', 'plain letters'],
  ['a full-width letter', 'ｃlient gui', 'plain letters'],
  ['513 characters', 'x'.repeat(513), 'at most 512'],
])('refuses a command with %s', (_, text, expectedText) => {
  expect(getRawCommandError(text)).toContain(expectedText);
});

test('allows only text that is one line of printable ASCII without "|"', () => {
  assertProperty(
    fc.property(fc.string({unit: 'binary-ascii'}), text => {
      fc.pre(getRawCommandError(text) === null);
      expect(text).toMatch(/^[ -{}~]+$/);
    }),
  );
});
