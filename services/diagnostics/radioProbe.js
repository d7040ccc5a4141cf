import {measureRoundTripMs} from '../radio/heartbeat';
import {parseRadioInfo} from '../radio/protocol/radioLine';
import {createRadioLink} from '../radio/radioLink';
import {applyStatus, INITIAL_RADIO_STATE} from '../radio/state/radioState';

const PING_COUNT = 3;

/**
 * Opens a connection of its own, sends only `info` and `ping`, and resolves what
 * it observed within `timeoutMs`. Aborting `signal` ends it early.
 */
export async function probeRadio(net, {ip, port}, signal, timeoutMs) {
  const link = createRadioLink(net);
  const probe = {
    protocolVersion: null,
    info: null,
    roundTripsMs: [],
    errorCode: null,
  };
  let radioState = INITIAL_RADIO_STATE;
  link.onStatus(status => {
    radioState = applyStatus(radioState, status);
  });

  const timer = setTimeout(link.close, timeoutMs);
  signal.addEventListener('abort', link.close);
  try {
    probe.protocolVersion = (await link.connect(ip, port)).version;
    probe.info = parseRadioInfo((await link.send('info')).reply);
    while (probe.roundTripsMs.length < PING_COUNT) {
      probe.roundTripsMs.push(await measureRoundTripMs(link));
    }
  } catch (error) {
    probe.errorCode = error.code ?? 'connectFailed';
  }
  clearTimeout(timer);
  signal.removeEventListener('abort', link.close);
  link.close();
  return {...probe, wan: radioState.wan};
}
