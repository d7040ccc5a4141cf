import {isIpv4Address} from '../radio/protocol/vitaPackets';

// Private, shared, loopback, link-local, documentation and multicast ranges.
const NON_PUBLIC_IP_PATTERNS = [
  /^(0|10|127)\./,
  /^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\./,
  /^169\.254\./,
  /^172\.(1[6-9]|2\d|3[01])\./,
  /^192\.168\./,
  /^(192\.0\.[02]|198\.1[89]|198\.51\.100|203\.0\.113)\./,
  /^2(2[4-9]|[3-5]\d)\./,
];

const NOT_REPORTED_RESULT = {
  status: 'Warn',
  remedy:
    'The radio did not report this. Check the remote-access setup in your desktop client.',
};

function isPublicIp(ip) {
  return (
    isIpv4Address(ip) &&
    !NON_PUBLIC_IP_PATTERNS.some(pattern => pattern.test(ip))
  );
}

/** Returns true, false, or null when the radio reported neither flag. */
function getServiceLink({wan, announcement}) {
  return wan?.isServerConnected ?? announcement?.isWanConnected ?? null;
}

function evaluateFlag(flag, failureRemedy) {
  if (flag === null) {
    return NOT_REPORTED_RESULT;
  }
  return flag ? {status: 'Pass'} : {status: 'Fail', remedy: failureRemedy};
}

function checkRemoteAccess(evidence) {
  return evaluateFlag(
    getServiceLink(evidence),
    'The radio has no link to the remote-access service. Check its internet connection and the remote-access setup in your desktop client.',
  );
}

function checkAccount({wan}) {
  return evaluateFlag(
    wan?.isAuthenticated ?? null,
    'The radio is not signed in to the service. Register it to your account in your desktop client.',
  );
}

function checkPorts(evidence) {
  if (evidence.announcement?.clientIps.some(isPublicIp)) {
    return {status: 'Pass', detail: 'a remote client is connected'};
  }
  if (getServiceLink(evidence) === false) {
    return {
      status: 'Fail',
      remedy:
        'No remote client can reach the radio until it has a link to the service.',
    };
  }
  return {
    status: 'Warn',
    remedy:
      'No remote client is connected to prove this. Run the port test in your desktop client.',
  };
}

export const REMOTE_CHECKS = [
  {
    id: 'remoteAccess',
    label: 'Remote access enabled',
    evaluate: checkRemoteAccess,
  },
  {id: 'account', label: 'Account linked', evaluate: checkAccount},
  {id: 'ports', label: 'Ports reachable', evaluate: checkPorts},
];
