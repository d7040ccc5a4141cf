import {openUdpListener} from '../network/udpListener';
import {parseMeterPacket} from './protocol/vitaPackets';
import {ignoreRadioError} from './radioErrors';

const STALE_LEVEL_MS = 2000;
const FIRST_DYNAMIC_PORT = 49_152;
const DYNAMIC_PORT_COUNT = 16_384;

// On Android, react-native-udp reports the requested port, so it cannot be 0.
function pickDynamicPort() {
  return FIRST_DYNAMIC_PORT + Math.floor(Math.random() * DYNAMIC_PORT_COUNT);
}

/** Keeps `sliceIndexByMeterId` current from a `meter` status. */
function applyMeterStatus(sliceIndexByMeterId, {words, fields}) {
  if (words[2] === 'removed') {
    sliceIndexByMeterId.delete(Number(words[1]));
  }
  for (const key of Object.keys(fields).filter(name => name.endsWith('.nam'))) {
    const meterId = parseInt(key, 10);
    if (fields[key] === 'LEVEL' && fields[`${meterId}.src`] === 'SLC') {
      sliceIndexByMeterId.set(meterId, Number(fields[`${meterId}.num`]));
    } else {
      sliceIndexByMeterId.delete(meterId);
    }
  }
}

/** The meter stream of one connection, which registers its UDP port once. */
function openMeterStream(connection, onLevel) {
  const sliceIndexByMeterId = new Map();
  let isListening = false;
  let isSubscribed = false;

  function sendOptional(command) {
    connection.sendCommand(command).catch(ignoreRadioError);
  }

  function handlePacket(bytes) {
    const {selectedSlice} = connection.model.getView();
    if (isSubscribed && selectedSlice) {
      parseMeterPacket(bytes)
        .filter(
          ({meterId}) =>
            sliceIndexByMeterId.get(meterId) === selectedSlice.index,
        )
        .forEach(({levelDbm}) => onLevel(levelDbm));
    }
  }

  function setSubscribed(nextIsSubscribed) {
    if (isListening && nextIsSubscribed !== isSubscribed) {
      sendOptional(nextIsSubscribed ? 'sub meter all' : 'unsub meter all');
    }
    isSubscribed = nextIsSubscribed;
  }

  const unsubscribe = connection.onStatus(status => {
    if (status.words[0] === 'meter') {
      applyMeterStatus(sliceIndexByMeterId, status);
    }
  });
  const listener = openUdpListener(connection.transport.dgram, {
    port: pickDynamicPort(),
    onListening(port) {
      isListening = true;
      sendOptional(`client udpport ${port}`);
      if (isSubscribed) {
        sendOptional('sub meter all');
      }
    },
    onMessage: handlePacket,
    onError: () => onLevel(null),
  });

  function close() {
    unsubscribe();
    listener.close();
  }

  return {setSubscribed, close};
}

/**
 * Reports the selected slice's signal level while the meter is visible.
 * `onLevel` receives dBm, or null without a reading. No failure here affects
 * the connection.
 */
export function createSignalMeter({session, onLevel}) {
  let connection = null;
  let stream = null;
  let isVisible = false;
  let staleTimer = null;

  function publishLevel(levelDbm) {
    clearTimeout(staleTimer);
    if (levelDbm !== null) {
      staleTimer = setTimeout(() => onLevel(null), STALE_LEVEL_MS);
    }
    onLevel(levelDbm);
  }

  function updateStream() {
    if (isVisible && connection) {
      stream ??= openMeterStream(connection, publishLevel);
    }
    stream?.setSubscribed(isVisible);
    publishLevel(null);
  }

  function setVisible(nextIsVisible) {
    isVisible = nextIsVisible;
    updateStream();
  }

  session.onConnection(nextConnection => {
    stream?.close();
    stream = null;
    connection = nextConnection;
    updateStream();
  });

  return {setVisible};
}
