import {openUdpListener} from '../network/udpListener';
import {parseDiscoveryPacket, RADIO_PORT} from './protocol/vitaPackets';

// A radio announces itself every second, but Wi-Fi can drop 9 s of broadcasts.
const EXPIRY_MS = 17_000;
const MAX_RADIO_COUNT = 50;
// Some Android phones filter broadcasts unless the app holds a MulticastLock,
// which react-native-udp acquires only when a socket joins a group.
const MULTICAST_LOCK_GROUP = '239.255.49.92';

export const INITIAL_DISCOVERY = {radios: [], hasFailed: false};

/**
 * Listens for radios' announcements. `onChange` receives `{radios, hasFailed}`;
 * each radio is a parsed packet plus `packetCount` and `lastSeenAtMs`.
 */
export function createDiscovery({onChange, port = RADIO_PORT}) {
  const radiosBySerial = new Map();
  const expiryTimers = new Map();
  let listener = null;
  let hasFailed = false;

  function publishRadios() {
    onChange({radios: [...radiosBySerial.values()], hasFailed});
  }

  function expireRadio(serial) {
    radiosBySerial.delete(serial);
    expiryTimers.delete(serial);
    publishRadios();
  }

  function handlePacket(bytes) {
    const radio = parseDiscoveryPacket(bytes);
    const knownRadio = radiosBySerial.get(radio?.serial);
    if (!radio || (!knownRadio && radiosBySerial.size >= MAX_RADIO_COUNT)) {
      return;
    }
    const {serial} = radio;
    const packetCount = (knownRadio?.packetCount ?? 0) + 1;
    radiosBySerial.set(serial, {
      ...radio,
      packetCount,
      lastSeenAtMs: Date.now(),
    });
    clearTimeout(expiryTimers.get(serial));
    expiryTimers.set(
      serial,
      setTimeout(() => expireRadio(serial), EXPIRY_MS),
    );
    publishRadios();
  }

  /** Replaces any previous socket, whose receive errors never reach JavaScript. */
  function startListening(dgram) {
    stopListening();
    listener = openUdpListener(dgram, {
      port,
      multicastGroup: MULTICAST_LOCK_GROUP,
      onMessage: handlePacket,
      onError() {
        hasFailed = true;
        publishRadios();
      },
    });
  }

  function stopListening() {
    listener?.close();
    expiryTimers.forEach(timer => clearTimeout(timer));
    expiryTimers.clear();
    radiosBySerial.clear();
    hasFailed = false;
    publishRadios();
  }

  return {startListening, stopListening};
}
