import {createLineSplitter} from '../../network/lineSplitter';
import {formatPrompt} from './clusterFormat';

const NODE_CALL = 'N0NOD-2';
const MAX_COMMAND_LENGTH = 256;

/**
 * Acts as a DXSpider node on `socket`, the server's end of one connection, and
 * returns `{sendLine}`. Every callback is optional:
 *
 *   onLine(line)           receives each line from the client
 *   getRefusal(loginCall)  returns the text that refuses the login, or null
 *   onLogin()              runs after the first command prompt
 *   listHistoryRows()      returns the reply to `sh/dx`
 */
export function serveClusterClient(
  socket,
  {onLine, getRefusal, onLogin, listHistoryRows},
) {
  let loginCall = null;

  function sendLine(line) {
    socket.write(`${line}\r\n`);
  }

  function sendPrompt() {
    sendLine(formatPrompt({loginCall, nodeCall: NODE_CALL}, Date.now()));
  }

  function handleLogin(line) {
    const refusal = getRefusal?.(line);
    if (refusal) {
      sendLine(refusal);
      socket.destroy();
      return;
    }
    loginCall = line;
    sendLine(`Hello ${loginCall}, this is ${NODE_CALL}`);
    sendPrompt();
    onLogin?.();
  }

  function handleCommand(line) {
    if (line.startsWith('sh/dx')) {
      listHistoryRows?.().forEach(sendLine);
    }
    sendPrompt();
  }

  const lineSplitter = createLineSplitter({
    maxLineLength: MAX_COMMAND_LENGTH,
    onLine(line) {
      onLine?.(line);
      if (loginCall === null) {
        handleLogin(line);
      } else {
        handleCommand(line);
      }
    },
  });
  socket.on('data', lineSplitter.pushBytes);
  socket.on('error', () => socket.destroy());
  socket.write('login: ');

  return {sendLine};
}
