import {SHACK_RADIO} from '../../../dev/FakeRadioLink';
import {
  formatReport,
  runDiagnostics,
} from '../../../services/diagnostics/diagnostics';
import {advanceTime, createRadioFixture} from '../../support/radioFixtures';

jest.useFakeTimers();

const ANNOUNCEMENT = {
  ...SHACK_RADIO,
  packetCount: 4,
  clientIps: [],
  isWanConnected: true,
};

/** Returns the report after 6 s, or undefined when the run has not ended. */
async function diagnoseRadio({
  radios = [ANNOUNCEMENT],
  hasFailed = false,
  identity,
  applyFault,
  ...options
} = {}) {
  const fixture = createRadioFixture({identity});
  let report;
  applyFault?.(fixture);
  runDiagnostics({
    net: fixture.transport.net,
    target: SHACK_RADIO,
    getDiscovery: () => ({radios, hasFailed}),
    signal: new AbortController().signal,
    ...options,
  }).then(result => {
    report = result;
  });
  await advanceTime(6000);
  return {radio: fixture.radio, report, ...report?.resultsById};
}

function withholdConnect({transport: {net}, radio}) {
  const {createConnection} = net;
  radio.setSilent(true);
  net.createConnection = options => createConnection(options, () => {});
}

test('shows the evidence of each local check', async () => {
  expect(await diagnoseRadio()).toMatchObject({
    discovery: {status: 'Pass', detail: '4 seen'},
    tcpConnect: {status: 'Pass', detail: '192.0.2.10:4992'},
    handshake: {status: 'Pass', detail: 'version 1.4.0.0 · firmware 3.10.15'},
    roundTrip: {status: 'Pass', detail: '0 ms'},
  });
});

test('sends no command other than info and ping', async () => {
  const {radio} = await diagnoseRadio();

  expect(radio.takeCommands()).toEqual(['info']);
});

test('leaves no socket or timer', async () => {
  const {radio} = await diagnoseRadio();

  expect([radio.openSockets.size, jest.getTimerCount()]).toEqual([0, 0]);
});

test.each([
  [false, 'none seen'],
  [true, 'cannot listen'],
])(
  'warns for discovery (hasFailed %s) when only TCP works',
  async (hasFailed, detail) => {
    expect(await diagnoseRadio({radios: [], hasFailed})).toMatchObject({
      discovery: {status: 'Warn', detail},
      tcpConnect: {status: 'Pass'},
    });
  },
);

test('does not take the announcement of another radio as evidence', async () => {
  const radios = [{...ANNOUNCEMENT, serial: 'other', ip: '192.0.2.99'}];

  expect(await diagnoseRadio({radios})).toMatchObject({
    discovery: {status: 'Warn'},
    remoteAccess: {status: 'Warn'},
  });
});

test('passes nothing and gives a remedy for every check without a radio', async () => {
  const {report} = await diagnoseRadio({radios: [], target: null});

  expect(Object.values(report.resultsById)).toMatchObject(
    Array(7).fill({
      status: expect.stringMatching(/Warn|Fail/),
      remedy: expect.any(String),
    }),
  );
});

test('ends within 6 s when a radio announced late never accepts the connection', async () => {
  const radios = [];
  setTimeout(() => radios.push(ANNOUNCEMENT), 1999);

  const {tcpConnect} = await diagnoseRadio({
    radios,
    target: null,
    applyFault: withholdConnect,
  });

  expect(tcpConnect.status).toBe('Fail');
});

test.each([
  [100, 'Pass'],
  [101, 'Warn'],
  [1900, 'Fail'],
  [2500, 'Fail'],
])(
  'rates a reply delay of %i ms as %s within 6 s',
  async (delayMs, expectedStatus) => {
    function delayCommands({radio}) {
      const {acceptSocket} = radio;
      radio.acceptSocket = socket => {
        const receiveBytes = socket.receiveBytes.bind(socket);
        socket.receiveBytes = bytes => setTimeout(receiveBytes, delayMs, bytes);
        acceptSocket(socket);
      };
    }

    const {roundTrip} = await diagnoseRadio({applyFault: delayCommands});

    expect(roundTrip.status).toBe(expectedStatus);
  },
);

test('warns for firmware below 3', async () => {
  const {handshake} = await diagnoseRadio({
    identity: {...SHACK_RADIO, firmwareVersion: '2.10.1.5'},
  });

  expect(handshake).toMatchObject({
    status: 'Warn',
    remedy: expect.stringContaining('firmware 3'),
  });
});

test('uses the wan status of the open session', async () => {
  const {account} = await diagnoseRadio({sessionWan: {isAuthenticated: true}});

  expect(account.status).toBe('Pass');
});

test('ends as soon as the signal aborts', async () => {
  const abortController = new AbortController();
  const abortAtMs = Date.now() + 250;
  setTimeout(() => abortController.abort(), 250);

  const {report} = await diagnoseRadio({
    radios: [],
    applyFault: withholdConnect,
    signal: abortController.signal,
  });

  expect(report.finishedAt).toBe(abortAtMs);
});

describe('formatReport', () => {
  test('has one line per check', async () => {
    const {report} = await diagnoseRadio();

    expect(
      formatReport(report, 'ShackDial').match(/^\[(Pass|Warn|Fail)\] /gm),
    ).toHaveLength(7);
  });

  test.each([
    ['discovery', [ANNOUNCEMENT]],
    ['info', []],
  ])(
    'holds only the end of the serial from %s, and no callsign',
    async (_, radios) => {
      const {report} = await diagnoseRadio({radios});

      const text = formatReport(report, 'ShackDial');

      expect(text).toMatch('FLEX-6600, serial ending 0001');
      expect(text).not.toMatch(/6600-0001|N0CALL/);
    },
  );
});
