// Command bytes of RFC 854.
const IAC = 0xff;
const WILL = 0xfb;
const SB = 0xfa;
const SE = 0xf0;

function getStateAfterCommand(byte) {
  if (byte === SB) {
    return 'subnegotiation';
  }
  // WILL, WONT, DO and DONT are followed by an option byte.
  return byte >= WILL && byte < IAC ? 'option' : 'data';
}

const TRANSITIONS = {
  data: byte => (byte === IAC ? 'command' : 'data'),
  command: getStateAfterCommand,
  option: () => 'data',
  subnegotiation: byte =>
    byte === IAC ? 'subnegotiationCommand' : 'subnegotiation',
  subnegotiationCommand: byte => (byte === SE ? 'data' : 'subnegotiation'),
};

/** Removes telnet negotiation from TCP chunks that are split at any byte. */
export function createTelnetFilter() {
  let state = 'data';

  // Advances `state` and returns whether `byte` is data. IAC IAC is one 0xFF.
  function consumeByte(byte) {
    const isData = state === (byte === IAC ? 'command' : 'data');
    state = TRANSITIONS[state](byte);
    return isData;
  }

  function removeCommands(bytes) {
    if (state === 'data' && !bytes.includes(IAC)) {
      return bytes;
    }
    return Uint8Array.from(bytes).filter(consumeByte);
  }

  return {removeCommands};
}
