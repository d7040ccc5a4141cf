import {EventEmitter} from 'eventemitter3';
import {subscribeToEvent} from '../../utils/events';
import {createLineSplitter} from '../network/lineSplitter';
import {openTcpConnection} from '../network/tcpConnection';
import {parseRadioLine} from './protocol/radioLine';
import {RESULT_CODES} from './protocol/resultCodes';
import {RADIO_PORT} from './protocol/vitaPackets';
import {RadioError} from './radioErrors';

const CONNECT_TIMEOUT_MS = 3000;
const REPLY_TIMEOUT_MS = 2000;
const MAX_LINE_LENGTH = 64 * 1024;
// CR and LF end a command and the protocol has no escape for them or for "|".
const VALID_COMMAND_PATTERN = /^[^\x00-\x1f|]+$/;

/**
 * The line protocol on one TCP connection at a time. All rejections are
 * RadioErrors. `onClose` reports only a closure that `close()` did not request.
 */
export function createRadioLink(net) {
  const events = new EventEmitter();
  const pendingRequests = new Map();
  let tcpConnection = null;
  let pendingGreeting = null;
  let lastSequence = 0;

  function connect(ip, port = RADIO_PORT) {
    close();
    return new Promise((resolve, reject) => {
      const splitter = createLineSplitter({
        maxLineLength: MAX_LINE_LENGTH,
        // A listener can close the link between two lines of one chunk.
        onLine: line => tcpConnection === connection && handleLine(line),
        onOverflow: () =>
          failLink('lineTooLong', `line exceeds ${MAX_LINE_LENGTH} characters`),
      });
      let closeCode = 'connectFailed';
      const connection = openTcpConnection(net, {
        host: ip,
        port,
        connectTimeoutMs: CONNECT_TIMEOUT_MS,
        onConnect() {
          closeCode = 'connectionClosed';
          pendingGreeting.timer = setTimeout(
            () =>
              failLink(
                'greetingTimeout',
                `no V and H lines within ${REPLY_TIMEOUT_MS} ms`,
              ),
            REPLY_TIMEOUT_MS,
          );
        },
        onData: splitter.pushBytes,
        onClose: error =>
          failLink(
            closeCode,
            `${ip}:${port}: ${error?.message ?? 'closed by peer'}`,
          ),
      });
      tcpConnection = connection;
      pendingGreeting = {resolve, reject};
    });
  }

  function handleLine(text) {
    const line = parseRadioLine(text);
    events.emit('line', line);
    if (line.type === 'status') {
      events.emit('status', line);
    } else if (line.type === 'reply') {
      const request = takeRequest(line.sequence);
      if (line.result === RESULT_CODES.success) {
        request?.onSuccess?.();
      }
      request?.resolve({
        result: line.result,
        reply: line.reply,
      });
    } else if (pendingGreeting) {
      handleGreetingLine(line);
    }
  }

  function handleGreetingLine(line) {
    if (line.type === 'version') {
      pendingGreeting.version = line.version;
    } else if (line.type === 'handle' && pendingGreeting.version) {
      const {resolve, timer, version} = pendingGreeting;
      pendingGreeting = null;
      clearTimeout(timer);
      resolve({version, handle: line.handle});
    } else if (line.code === RESULT_CODES.tooManyClients) {
      failLink('tooManyClients', line.text);
    }
  }

  function takeRequest(sequence) {
    const request = pendingRequests.get(sequence);
    pendingRequests.delete(sequence);
    clearTimeout(request?.timer);
    return request;
  }

  /**
   * The only function that writes to the radio's socket. `onSuccess` runs before
   * the line after the reply, whereas the promise resolves after the whole chunk.
   */
  function send(command, onSuccess) {
    return new Promise((resolve, reject) => {
      if (typeof command !== 'string' || !VALID_COMMAND_PATTERN.test(command)) {
        throw new RadioError(
          'invalidCommand',
          `command must be text without "|" or bytes below 0x20, received ${JSON.stringify(command)}`,
        );
      }
      if (!tcpConnection || pendingGreeting) {
        throw new RadioError(
          'notConnected',
          `link is not open for "${command}"`,
        );
      }
      const sequence = ++lastSequence;
      const timer = setTimeout(() => {
        const error = new RadioError(
          'replyTimeout',
          `timeout: no reply to "${command}" within ${REPLY_TIMEOUT_MS} ms`,
        );
        takeRequest(sequence).reject(Object.assign(error, {sequence}));
      }, REPLY_TIMEOUT_MS);
      pendingRequests.set(sequence, {resolve, reject, timer, onSuccess});
      tcpConnection.write(`C${sequence}|${command}\n`);
    });
  }

  function releaseConnection(error) {
    tcpConnection?.close();
    tcpConnection = null;
    for (const request of [pendingGreeting, ...pendingRequests.values()]) {
      clearTimeout(request?.timer);
      request?.reject(error);
    }
    pendingGreeting = null;
    pendingRequests.clear();
  }

  function failLink(code, message) {
    if (tcpConnection) {
      const error = new RadioError(code, message);
      releaseConnection(error);
      events.emit('close', error);
    }
  }

  function close() {
    releaseConnection(
      new RadioError('connectionClosed', 'link closed locally'),
    );
  }

  return {
    connect,
    send,
    close,
    onStatus: callback => subscribeToEvent(events, 'status', callback),
    onLine: callback => subscribeToEvent(events, 'line', callback),
    onClose: callback => subscribeToEvent(events, 'close', callback),
  };
}
