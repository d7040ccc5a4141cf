import {STOP_TRANSMIT_COMMANDS} from '../../../services/macros/keyingMonitor';
import {createLineSplitter} from '../../../services/network/lineSplitter';

const MAX_COMMAND_LENGTH = 4096;
// The app sends these without a request from the user.
const AUTOMATIC_PATTERN =
  /^(ping$|info$|sub |client (program|bind) |keepalive enable$|spot (add|remove) )/;
// The group is the key. It has the value where the request alone determines it.
const KEY_PATTERN =
  /^(?:slice (?:tune|set) \d+ |display pan set \w+ )?([\d.]+$|(?:rit_freq|audio_level)=\S+$|mode|band|filt|[rx]it_on|active)/;

/**
 * Matches each command on the wire with a request that was made during the same
 * connection. A replayed or unrequested command has no such request.
 */
export function createCommandAudit() {
  const sentCommands = [];
  const unrequestedCommands = [];
  let requestedKeys = [];

  function checkCommand(command, connectionKeys) {
    sentCommands.push(command);
    if (
      AUTOMATIC_PATTERN.test(command) ||
      STOP_TRANSMIT_COMMANDS.includes(command)
    ) {
      return;
    }
    const keyIndex = connectionKeys.indexOf(
      KEY_PATTERN.exec(command)?.[1] ?? command,
    );
    if (keyIndex < 0) {
      unrequestedCommands.push(command);
    } else {
      connectionKeys.splice(keyIndex, 1);
    }
  }

  function observeSocket(socket) {
    const connectionKeys = [];
    const splitter = createLineSplitter({
      maxLineLength: MAX_COMMAND_LENGTH,
      onLine: line => checkCommand(line.replace(/^C\d+\|/, ''), connectionKeys),
    });
    requestedKeys = connectionKeys;
    socket.on('data', splitter.pushBytes);
  }

  return {
    sentCommands,
    unrequestedCommands,
    observeSocket,
    /** Allows one command for each key on the latest connection. */
    allowCommands: keys => requestedKeys.push(...keys),
  };
}
