import {
  COMMAND_PROMPT,
  startLoggedInFeed,
  startScriptedFeed,
} from '../../support/spotFeedFixture';
import {buildSpotLine} from '../../support/spotFixtures';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

test('stays connecting until the first command prompt', async () => {
  const {feed, sendChunks} = await startScriptedFeed();
  await sendChunks('login: ', 'Hello N0CALL-7\r\n');
  expect(feed.getState().status).toBe('connecting');
});

test('is connected at the first spot when the node has no prompt', async () => {
  const {feed, sendChunks} = await startScriptedFeed();
  await sendChunks('login: ', `${buildSpotLine()}\r\n`);
  expect(feed.getState().status).toBe('connected');
});

test('schedules a reconnect when the login takes 30 s', async () => {
  const {feed} = await startScriptedFeed();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(feed.getState()).toMatchObject({
    reason: expect.stringContaining('did not complete the login'),
    retryAtMs: 60_000,
  });
});

test('does not take an apology in the banner for a refusal', async () => {
  const {feed, sendChunks} = await startScriptedFeed();
  await sendChunks('login: ', 'Sorry for the outage\r\n', COMMAND_PROMPT);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(feed.getState().status).toBe('connected');
});

test.each([
  [
    'N0CALL-7 is not a valid callsign',
    '',
    ['N0CALL-7 is not a valid callsign\r\n', 'login: '],
  ],
  ['Sorry, too many connections', '', ['Sorry, too many connections\r\n']],
  ['The node asks for a password. Enter it in Settings.', '', ['password: ']],
  [
    'The node did not accept the password.',
    'wrong',
    ['password: ', 'password: '],
  ],
  [
    'Sorry. The node did not accept the password.',
    'wrong',
    ['password: ', 'Sorry\r\n'],
  ],
])('reports %j and does not reconnect', async (reason, password, chunks) => {
  const {feed, sockets, sendChunks} = await startScriptedFeed({password});
  await sendChunks('login: ', ...chunks);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(feed.getState()).toMatchObject({status: 'disconnected', reason});
  expect(sockets).toMatchObject([{destroyed: true}]);
});

test.each([
  'Another session for N0CALL-7 has replaced this connection.',
  'Reconnected as N0CALL-7 at 192.0.2.1, this instance is disconnected',
])('does not reconnect after %j', async reason => {
  const {feed, sockets, sendChunks} = await startLoggedInFeed();
  await sendChunks(`${reason}\r\n`);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(feed.getState().reason).toBe(reason);
  expect(sockets).toHaveLength(1);
});

test.each([
  'To ALL de W3ABC: K1ABC has replaced this connection.',
  'To ALL de W3ABC: sorry, QRX for another 60 secs',
  'To ALL de W3ABC: enter your password:',
])('stays connected after %j', async line => {
  const {feed, sendChunks} = await startLoggedInFeed();
  await sendChunks(`${line}\r\n`);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(feed.getState().status).toBe('connected');
});

test.each([
  [{password: 'example\r\nbye'}, /password/],
  [{loginCall: 'N0CALL\nbye'}, /callsign/],
  [{loginCall: ' '}, /callsign/],
])('opens no socket for %j', async (settings, expectedReason) => {
  const {feed, sockets} = await startScriptedFeed(settings);
  feed.retryLogin();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(feed.getState().reason).toMatch(expectedReason);
  expect(sockets).toEqual([]);
});

test('sends pasted credentials without their line endings', async () => {
  const {receivedChunks, sendChunks} = await startScriptedFeed({
    loginCall: ' N0CALL-7\n',
    password: 'example\r\n',
  });
  await sendChunks('login: ', 'password: ');
  expect(receivedChunks).toEqual(['N0CALL-7\r\n', 'example\r\n']);
});
