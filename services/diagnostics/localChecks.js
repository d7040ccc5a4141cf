import coerceVersion from 'semver/functions/coerce';
import isVersionBelow from 'semver/functions/lt';
import {joinDetails} from '../../utils/formatting';

const MIN_FIRMWARE_VERSION = '3.0.0';
const SLOW_ROUND_TRIP_MS = 100;

const NO_RADIO_RESULT = {
  status: 'Warn',
  detail: 'not tested',
  remedy: 'There is no radio to test. Enter its IP address above.',
};
const NOT_REACHED_RESULT = {
  status: 'Warn',
  detail: 'not tested',
  remedy: 'Fix the failed check above, then run again.',
};

function checkDiscovery({announcement, hasDiscoveryFailed, probe}) {
  if (announcement) {
    return {status: 'Pass', detail: `${announcement.packetCount} seen`};
  }
  const status = probe?.protocolVersion ? 'Warn' : 'Fail';
  if (hasDiscoveryFailed) {
    return {
      status,
      detail: 'cannot listen',
      remedy:
        'This device would not let ShackDial listen for radios. Close other radio apps and run again, or connect by IP address.',
    };
  }
  return {
    status,
    detail: 'none seen',
    remedy:
      status === 'Warn'
        ? 'The radio answers, but its announcements do not arrive, which is usual on a VPN or guest network. Connect by IP address.'
        : 'Check that the radio is on, that this device is on the same network, and that ShackDial has the local network permission in system settings.',
  };
}

function checkTcpConnect({target, probe}) {
  if (!probe) {
    return NO_RADIO_RESULT;
  }
  const detail = `${target.ip}:${target.port}`;
  if (probe.errorCode !== 'connectFailed') {
    return {status: 'Pass', detail};
  }
  return {
    status: 'Fail',
    detail,
    remedy:
      'Nothing accepted a connection. Check the address in your desktop client, that the radio is on, and that no VPN or guest network is in between.',
  };
}

function checkHandshake({probe}) {
  if (!probe) {
    return NO_RADIO_RESULT;
  }
  if (probe.errorCode === 'connectFailed') {
    return NOT_REACHED_RESULT;
  }
  if (!probe.protocolVersion) {
    return {
      status: 'Fail',
      detail: 'no greeting',
      remedy:
        probe.errorCode === 'tooManyClients'
          ? 'The radio has too many clients. Close one, then run again.'
          : 'Something answered, but not as a radio does. Check the address and port. If they are right, restart the radio.',
    };
  }
  const firmware = coerceVersion(probe.info?.firmwareVersion);
  const detail = joinDetails(
    `version ${probe.protocolVersion}`,
    firmware && `firmware ${firmware}`,
  );
  if (firmware && isVersionBelow(firmware, MIN_FIRMWARE_VERSION)) {
    return {
      status: 'Warn',
      detail,
      remedy:
        'ShackDial needs firmware 3 or later. Update the radio from your desktop client.',
    };
  }
  return {status: 'Pass', detail};
}

function checkRoundTrip({probe}) {
  if (!probe?.protocolVersion) {
    return probe ? NOT_REACHED_RESULT : NO_RADIO_RESULT;
  }
  if (probe.errorCode) {
    return {
      status: 'Fail',
      detail: 'no answer',
      remedy:
        'The radio stopped answering. Move closer to the access point, or restart the radio.',
    };
  }
  const sortedMs = [...probe.roundTripsMs].sort((left, right) => left - right);
  const medianMs = sortedMs[Math.floor(sortedMs.length / 2)];
  const detail = `${medianMs} ms`;
  if (medianMs <= SLOW_ROUND_TRIP_MS) {
    return {status: 'Pass', detail};
  }
  return {
    status: 'Warn',
    detail,
    remedy:
      'Tuning will feel slow. Move closer to the access point, or use 5 GHz Wi-Fi.',
  };
}

export const LOCAL_CHECKS = [
  {id: 'discovery', label: 'Discovery packets', evaluate: checkDiscovery},
  {id: 'tcpConnect', label: 'TCP connect', evaluate: checkTcpConnect},
  {id: 'handshake', label: 'Handshake', evaluate: checkHandshake},
  {id: 'roundTrip', label: 'Round trip', evaluate: checkRoundTrip},
];
