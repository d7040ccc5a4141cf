const MALFORMED_LINE = Object.freeze({type: 'malformed'});
const VERSION_PATTERN = /^V(\d+(?:\.\d+)+)/;
const HANDLE_PATTERN = /^H([\dA-Fa-f]{1,8})$/;
const REPLY_PATTERN = /^R(\d{1,10})\|([\dA-Fa-f]{1,8})(?:\|([^|]*)|$)/;
const MESSAGE_PATTERN = /^M([\dA-Fa-f]{1,8})\|/;
const STATUS_PATTERN = /^S([\dA-Fa-f]{1,8})\|/;
const HASH_SEPARATED_PATTERN = /^(meter|gps) (?=[^ ]*=)/;
const PROFILE_TOKEN_PATTERN = /[^ =]+(?:=.*)?/g;
const QUOTED_TOKEN_PATTERN = /(?:[^ "]+|"[^"]*"?)+/g;
const INFO_TOKEN_PATTERN = /(?:[^,"]+|"[^"]*"?)+/g;

/** The radio uses byte 0x7F for a space inside a value. */
export const ENCODED_SPACE = '\x7f';

export function decodeSpaces(value) {
  return value.replaceAll(ENCODED_SPACE, ' ');
}

/** Sorts `tokens` into bare `words` and `key=value` `fields`. */
export function parseTokens(tokens) {
  const words = [];
  const fields = Object.create(null);
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    const separatorIndex = token.indexOf('=');
    if (separatorIndex > 0) {
      fields[token.slice(0, separatorIndex)] = token.slice(separatorIndex + 1);
    } else if (token !== '') {
      words.push(token);
    }
  }
  return {words, fields};
}

function splitQuotedTokens(text, tokenPattern) {
  return (text.match(tokenPattern) ?? []).map(token =>
    token.replaceAll('"', ''),
  );
}

function splitStatusTokens(body) {
  if (HASH_SEPARATED_PATTERN.test(body)) {
    return body.replace(' ', '#').split('#');
  }
  // A profile status has one field, whose value contains unquoted spaces.
  if (body.startsWith('profile ')) {
    return body.match(PROFILE_TOKEN_PATTERN);
  }
  return body.includes('"')
    ? splitQuotedTokens(body, QUOTED_TOKEN_PATTERN)
    : body.split(' ');
}

const LINE_FORMATS = {
  V: {
    pattern: VERSION_PATTERN,
    parseMatch: match => ({type: 'version', version: match[1]}),
  },
  H: {
    pattern: HANDLE_PATTERN,
    parseMatch: match => ({type: 'handle', handle: parseInt(match[1], 16)}),
  },
  R: {
    pattern: REPLY_PATTERN,
    parseMatch: match => ({
      type: 'reply',
      sequence: Number(match[1]),
      result: parseInt(match[2], 16),
      reply: match[3] ?? '',
    }),
  },
  M: {
    pattern: MESSAGE_PATTERN,
    parseMatch: (match, text) => ({
      type: 'message',
      code: parseInt(match[1], 16),
      text,
    }),
  },
  S: {
    pattern: STATUS_PATTERN,
    parseMatch(match, body) {
      const {words, fields} = parseTokens(splitStatusTokens(body));
      return {type: 'status', handle: parseInt(match[1], 16), words, fields};
    },
  },
};

/**
 * Parses one line from the radio, without its line ending. Never throws: `type`
 * is version, handle, reply, message, status or malformed. The `handle` of a
 * status identifies the client that caused it, not the owner of the object.
 */
export function parseRadioLine(line) {
  const format = LINE_FORMATS[line?.[0]];
  const match = format?.pattern.exec(line);
  return match
    ? format.parseMatch(match, line.slice(match[0].length))
    : MALFORMED_LINE;
}

/** Parses the reply to `info`. */
export function parseRadioInfo(reply) {
  const {fields} = parseTokens(splitQuotedTokens(reply, INFO_TOKEN_PATTERN));
  return {
    nickname: decodeSpaces(fields.name ?? ''),
    model: fields.model ?? '',
    serial: fields.chassis_serial ?? '',
    firmwareVersion: fields.software_ver ?? '',
  };
}

const MAX_RF_GAIN_STEP_COUNT = 64;

/** Expands the `low,high,step` reply to `rfgain_info` into the settable gains. */
export function parseRfGainStepsDb(reply) {
  const [lowDb, highDb, stepDb] = reply.split(',').map(Number);
  const stepCount = Math.floor((highDb - lowDb) / stepDb) + 1;
  const isValid =
    [lowDb, stepDb].every(Number.isInteger) &&
    stepCount >= 1 &&
    stepCount <= MAX_RF_GAIN_STEP_COUNT;
  return isValid
    ? Array.from({length: stepCount}, (_, index) => lowDb + index * stepDb)
    : [];
}
