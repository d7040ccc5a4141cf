const MAX_RAW_COMMAND_LENGTH = 512;

const CAN_DISCONNECT = 'it can disconnect another client';
const CAN_BREAK_CONNECTION = 'it can break this connection';
const CAN_ERASE = 'it can erase or overwrite data in the radio';

const REFUSED_COMMANDS = {
  client: CAN_DISCONNECT,
  keepalive: CAN_BREAK_CONNECTION,
  unsub: CAN_BREAK_CONNECTION,
  file: CAN_ERASE,
  wan: CAN_DISCONNECT,
  'radio reboot': CAN_DISCONNECT,
  'radio zeroize': CAN_ERASE,
  'radio static_net_params': CAN_BREAK_CONNECTION,
};
const REFUSED_SETTINGS = ['mf_enable', 'enforce_private_ip_connections'];

// The radio accepts short forms, so a prefix of a refused word is refused too.
function findRefusedCommand(words) {
  return Object.keys(REFUSED_COMMANDS).find(command =>
    command
      .split(' ')
      .every((word, index) => words[index] && word.startsWith(words[index])),
  );
}

function findRefusedSetting(text, [commandWord]) {
  const keys = 'radio'.startsWith(commandWord)
    ? text.match(/\w+(?= *=)/g)
    : null;
  return REFUSED_SETTINGS.find(
    name => text.includes(name) || keys?.some(key => name.startsWith(key)),
  );
}

/** Returns why `text` cannot be a raw step, or null when it is allowed. */
export function getRawCommandError(text) {
  if (text.trim() === '') {
    return 'Enter a command.';
  }
  if (text.length > MAX_RAW_COMMAND_LENGTH) {
    return `A command can have at most ${MAX_RAW_COMMAND_LENGTH} characters.`;
  }
  if (/[\r\n]/.test(text)) {
    return 'A step holds one line. Put each command in a step of its own.';
  }
  if (text.includes('|')) {
    return 'Leave out “|” and the “C1|” prefix. ShackDial adds the prefix.';
  }
  if (/[^ -~]/.test(text)) {
    return 'Use only plain letters, digits, spaces and punctuation.';
  }
  const lowerCaseText = text.toLowerCase().replace(/["']/g, '');
  const words = lowerCaseText.match(/\w+/g) ?? [];
  const command = findRefusedCommand(words);
  if (command) {
    return `“${command}” is not allowed: ${REFUSED_COMMANDS[command]}.`;
  }
  const setting = findRefusedSetting(lowerCaseText, words);
  return setting ? `“${setting}” is not allowed: ${CAN_DISCONNECT}.` : null;
}

/** Undoes what a phone keyboard or a paste adds to a typed command. */
export function normalizeRawCommand(text) {
  return text
    .trim()
    .replace(/[^\S\r\n]+/g, ' ')
    .replace(/[“”]/g, '"')
    .replace(/[‘’]/g, "'");
}
