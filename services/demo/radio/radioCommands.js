import {parsePort} from '../../../utils/addresses';
import {parseTokens} from '../../radio/protocol/radioLine';
import {formatHexId} from '../../radio/protocol/sliceFields';
import {PANADAPTER_COMMANDS} from './panadapterCommands';
import {SLICE_COMMANDS} from './sliceCommands';
import {
  formatInterlockStatus,
  formatMeterStatus,
  formatPanadapterStatus,
  formatSliceStatus,
  formatStationStatus,
} from './statusText';

const TIMED_TRANSMISSION_MS = 3000;

const SNAPSHOT_BUILDERS = {
  client: state => state.stations.map(formatStationStatus),
  slice: state => state.slices.map(formatSliceStatus),
  pan: state => state.panadapters.map(formatPanadapterStatus),
  meter: state => state.slices.map(formatMeterStatus),
  tx: state => [
    formatInterlockStatus(
      state.isTransmitting ? 'TRANSMITTING' : 'READY',
      state.stations[0]?.handle,
    ),
  ],
  radio: () => [],
};

function subscribeClient({state, client, sendStatus}, topic) {
  if (!Object.hasOwn(SNAPSHOT_BUILDERS, topic)) {
    return {error: 'unknownSubscription'};
  }
  client.topics.add(topic);
  SNAPSHOT_BUILDERS[topic](state).forEach(sendStatus);
}

function unsubscribeClient({client}, topic) {
  client.topics.delete(topic);
}

function bindClient({state}, clientId) {
  const station = state.stations.find(other => other.clientId === clientId);
  return {reply: station ? formatHexId(station.handle) : ''};
}

function setUdpPort({client}, portText) {
  client.udpPort = parsePort(portText);
}

function getInfo({identity: {model, serial, nickname, firmwareVersion}}) {
  return {
    reply: `model="${model}",chassis_serial="${serial}",name="${nickname}",callsign="N0CALL",software_ver=${firmwareVersion}`,
  };
}

/** Reports the interlock cycle that starts or ends a transmission. */
function setTransmitting({state, broadcastStatus}, isTransmitting) {
  if (state.isTransmitting === isTransmitting) {
    return;
  }
  state.isTransmitting = isTransmitting;
  const interlockStates = isTransmitting
    ? ['PTT_REQUESTED', 'TRANSMITTING']
    : ['UNKEY_REQUESTED', 'READY'];
  for (const interlockState of interlockStates) {
    broadcastStatus(
      formatInterlockStatus(interlockState, state.stations[0]?.handle),
    );
  }
}

function startTimedTransmission(context) {
  setTransmitting(context, true);
  context.scheduleTask(
    () => setTransmitting(context, false),
    TIMED_TRANSMISSION_MS,
  );
}

function addSpot({state}, fieldText) {
  const {fields} = parseTokens(fieldText.split(' '));
  if (!fields.rx_freq || !fields.callsign) {
    return {error: 'parameterCount'};
  }
  state.spotsByIndex.set(++state.lastSpotIndex, fields);
  return {reply: state.lastSpotIndex};
}

function removeSpot({state}, indexText) {
  state.spotsByIndex.delete(Number(indexText));
}

function acceptCommand() {}

// Each entry is [pattern, handler]; the first matching pattern is used.
const COMMANDS = [
  [/^ping$/, acceptCommand],
  ...SLICE_COMMANDS,
  ...PANADAPTER_COMMANDS,
  [/^info$/, getInfo],
  [/^sub (\w+) all$/, subscribeClient],
  [/^unsub (\w+) all$/, unsubscribeClient],
  [/^client program /, () => ({error: 'unknownProgram'})],
  [/^client bind client_id=(\S+)$/, bindClient],
  [/^client udpport (\d+)$/, setUdpPort],
  [
    /^(?:xmit|transmit tune) ([01])$/,
    (context, flag) => setTransmitting(context, flag === '1'),
  ],
  [/^(?:atu start|cwx send|dvk playback_start)/, startTimedTransmission],
  [/^spot add (.+)$/, addSpot],
  [/^spot remove (\d+)$/, removeSpot],
  // Settings that the app never reads are accepted without being stored.
  [
    /^(?:keepalive|transmit|interlock|atu|cwx?|dvk|mic|eq|profile|memory|radio|mixer) /,
    acceptCommand,
  ],
  [/^(?:slice|filt|display|xmit)\b/, () => ({error: 'malformedCommand'})],
];

/**
 * Executes `command` and returns `{error, reply}`, where `error` is a name from
 * RESULT_CODES. A handler receives `context` and the pattern's capture groups,
 * and returns nothing for a success without a reply body.
 */
export function executeCommand(context, command) {
  for (const [pattern, handler] of COMMANDS) {
    const match = pattern.exec(command);
    if (match) {
      return handler(context, ...match.slice(1)) ?? {};
    }
  }
  return {error: 'unknownCommand'};
}
