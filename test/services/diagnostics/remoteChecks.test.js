import {REMOTE_CHECKS} from '../../../services/diagnostics/remoteChecks';

function evaluateCheck(
  checkId,
  {wan = null, isWanConnected = null, clientIps = []},
) {
  return REMOTE_CHECKS.find(({id}) => id === checkId).evaluate({
    wan,
    announcement: {isWanConnected, clientIps},
  });
}

test.each([
  ['remoteAccess', {}, 'Warn'],
  ['remoteAccess', {isWanConnected: true}, 'Pass'],
  ['remoteAccess', {isWanConnected: false}, 'Fail'],
  ['remoteAccess', {wan: {isServerConnected: true}}, 'Pass'],
  [
    'remoteAccess',
    {isWanConnected: true, wan: {isServerConnected: false}},
    'Fail',
  ],
  ['account', {isWanConnected: true, wan: {isServerConnected: true}}, 'Warn'],
  ['account', {wan: {isAuthenticated: true}}, 'Pass'],
  ['account', {wan: {isAuthenticated: false}}, 'Fail'],
  ['ports', {wan: {isServerConnected: true, isAuthenticated: true}}, 'Warn'],
  ['ports', {isWanConnected: false}, 'Fail'],
])('%s with %j is %s', (checkId, evidence, expectedStatus) => {
  expect(evaluateCheck(checkId, evidence).status).toBe(expectedStatus);
});

describe('ports', () => {
  test.each([
    '11.0.0.1',
    '100.63.0.1',
    '100.128.0.1',
    '172.15.0.1',
    '172.32.0.1',
  ])('passes with a client at the public address %s', ip => {
    expect(evaluateCheck('ports', {clientIps: ['10.0.0.2', ip]}).status).toBe(
      'Pass',
    );
  });

  test.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '100.127.0.1',
    '127.0.0.1',
    '169.254.1.1',
    '172.16.0.1',
    '172.31.0.1',
    '192.168.1.5',
    '192.0.2.100',
    '255.255.255.255',
    '999.1.1.1',
    'desk.example',
  ])('warns with a client at %s', ip => {
    expect(evaluateCheck('ports', {clientIps: [ip]}).status).toBe('Warn');
  });

  test('names the port test of the desktop client', () => {
    expect(evaluateCheck('ports', {}).remedy).toMatch(
      'port test in your desktop client',
    );
  });

  test.each([null, false])(
    'does not advise forwarding a port when isWanConnected is %s',
    isWanConnected => {
      expect(evaluateCheck('ports', {isWanConnected}).remedy).not.toMatch(
        /4992|forward/i,
      );
    },
  );
});
