import {createLineSplitter} from '../../network/lineSplitter';
import {formatResultCode, RESULT_CODES} from '../../radio/protocol/resultCodes';
import {RADIO_PORT} from '../../radio/protocol/vitaPackets';
import {buildDiscoveryPacket, buildMeterPacket} from './packetBuilders';
import {executeCommand} from './radioCommands';
import {createSimulatedState} from './simulatedState';
import {getLevelMeterId} from './statusText';

const COMMAND_PATTERN = /^C(\d+)\|(.*)$/;
const MAX_COMMAND_LENGTH = 4096;
const FIRST_CLIENT_HANDLE = 0x5d000001;
const DISCOVERY_INTERVAL_MS = 1000;
const METER_INTERVAL_MS = 100;
const TOPICS_BY_OBJECT = {display: 'pan', interlock: 'tx', wan: 'radio'};

// A level that depends on the frequency and fades slowly.
function computeLevelDbm({frequencyHz}) {
  return (
    -92 + 24 * Math.sin(frequencyHz / 1700) + 5 * Math.sin(Date.now() / 700)
  );
}

function formatHandle(handle) {
  return handle.toString(16).toUpperCase();
}

/**
 * A radio that speaks the wire protocol on any socket given to `acceptSocket`.
 *
 * - `identity`: `{nickname, model, serial, firmwareVersion, ip, port}`.
 * - `sendPacket(port, bytes, address)`: sends a datagram; no address is broadcast.
 * - `interceptCommand(command, answerCommand)`: can delay or withhold the call
 *   of `answerCommand`, or pass it a RESULT_CODES name to refuse the command.
 * - `echoDelayMs`: echoes changes to their sender, as some firmware does.
 */
export function createRadioSimulator({
  identity,
  sendPacket,
  state = createSimulatedState('Desk PC'),
  interceptCommand = (command, answerCommand) => answerCommand(),
  echoDelayMs = null,
}) {
  const clients = new Set();
  const timers = new Set();
  let nextHandle = FIRST_CLIENT_HANDLE;
  let isStreamingMeters = false;

  function scheduleTask(task, delayMs) {
    const timer = setTimeout(() => {
      timers.delete(timer);
      task();
    }, delayMs);
    timers.add(timer);
  }

  /** Returns what a command handler can do on behalf of `sender`. */
  function createContext(sender) {
    function writeStatus(client, body) {
      client.socket?.write(`S${formatHandle(sender.handle)}|${body}\n`);
    }

    function broadcastStatus(body, excludedClient) {
      const [object] = body.split(' ', 1);
      for (const client of clients) {
        if (
          client !== excludedClient &&
          client.topics.has(TOPICS_BY_OBJECT[object] ?? object)
        ) {
          writeStatus(client, body);
        }
      }
    }

    function reportChange(body) {
      broadcastStatus(body, echoDelayMs === 0 ? null : sender);
      if (echoDelayMs > 0) {
        scheduleTask(() => writeStatus(sender, body), echoDelayMs);
      }
    }

    const sendStatus = body => writeStatus(sender, body);
    return {
      identity,
      state,
      client: sender,
      scheduleTask,
      sendStatus,
      broadcastStatus,
      reportChange,
    };
  }

  function streamMeters() {
    const subscribers = [...clients].filter(
      client => client.udpPort && client.topics.has('meter'),
    );
    isStreamingMeters = subscribers.length > 0;
    if (isStreamingMeters) {
      const packet = buildMeterPacket(
        state.slices.map(slice => ({
          meterId: getLevelMeterId(slice),
          levelDbm: computeLevelDbm(slice),
        })),
      );
      for (const {udpPort, socket} of subscribers) {
        sendPacket(udpPort, packet, socket.remoteAddress);
      }
      scheduleTask(streamMeters, METER_INTERVAL_MS);
    }
  }

  function handleLine(context, line) {
    const match = COMMAND_PATTERN.exec(line);
    if (!match) {
      return;
    }
    const [, sequence, command] = match;
    interceptCommand(command, refusal => {
      const {error = 'success', reply = ''} = refusal
        ? {error: refusal}
        : executeCommand(context, command);
      context.client.socket.write(
        `R${sequence}|${formatResultCode(RESULT_CODES[error])}|${reply}\n`,
      );
      if (!isStreamingMeters) {
        streamMeters();
      }
    });
  }

  function acceptSocket(socket) {
    const client = {
      socket,
      handle: nextHandle++,
      topics: new Set(),
      udpPort: null,
    };
    const context = createContext(client);
    const splitter = createLineSplitter({
      maxLineLength: MAX_COMMAND_LENGTH,
      onLine: line => handleLine(context, line),
    });
    clients.add(client);
    socket.on('data', splitter.pushBytes);
    socket.on('close', () => clients.delete(client));
    socket.write(
      `V1.4.0.0\nH${formatHandle(client.handle)}\nM10000001|Client connected\n`,
    );
  }

  function startAnnouncing() {
    const packet = buildDiscoveryPacket({
      model: identity.model,
      serial: identity.serial,
      version: identity.firmwareVersion,
      nickname: identity.nickname.replaceAll(' ', '_'),
      ip: identity.ip,
      port: identity.port,
      status: state.stations.length < 2 ? 'Available' : 'In_Use',
      wan_connected: 1,
      gui_client_ips: state.stations.map(
        (_, index) => `192.0.2.${100 + index}`,
      ),
      gui_client_stations: state.stations.map(({name}) => name),
    });
    sendPacket(RADIO_PORT, packet);
    scheduleTask(startAnnouncing, DISCOVERY_INTERVAL_MS);
  }

  function close() {
    clients.forEach(({socket}) => socket.destroy());
    timers.forEach(timer => clearTimeout(timer));
    timers.clear();
  }

  return {
    state,
    acceptSocket,
    createContext,
    startAnnouncing,
    close,
  };
}
