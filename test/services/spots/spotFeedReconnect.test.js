import {EventEmitter} from 'eventemitter3';
import {createFakeSpotFeed} from '../../../dev/FakeSpotFeed';
import {createMemoryNet} from '../../../services/demo/memoryNet';
import {createSpotFeed} from '../../../services/spots/spotFeed';
import {FEED_SETTINGS, startSpotFeed} from '../../support/spotFeedFixture';
import {buildSpotLine} from '../../support/spotFixtures';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

async function startFakeNode({refusal} = {}) {
  const node = createFakeSpotFeed();
  const loginTimesMs = [];
  if (refusal) {
    node.refuseLogin(refusal);
  }
  const {feed, spots} = await startSpotFeed(socket => {
    loginTimesMs.push(Date.now());
    node.acceptSocket(socket);
  });
  node.acceptLogin();
  return {feed, spots, node, loginTimesMs};
}

describe('automatic reconnect', () => {
  test('backs off from 30 s to 5 min', async () => {
    const attemptTimesSeconds = [];
    await startSpotFeed(() => {
      attemptTimesSeconds.push(Date.now() / 1000);
      throw new Error('connection refused');
    });
    await jest.advanceTimersByTimeAsync(1_100_000);
    expect(attemptTimesSeconds).toEqual([0, 30, 90, 210, 450, 750, 1050]);
  });

  test('follows a stable session after 5 s', async () => {
    const {node, loginTimesMs} = await startFakeNode();
    await jest.advanceTimersByTimeAsync(120_000);
    node.dropConnection();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(loginTimesMs).toEqual([0, 125_000]);
  });

  test('resumes after a close, a socket error and a connect timeout', async () => {
    const node = createFakeSpotFeed({lines: [buildSpotLine()]});
    const workingNet = createMemoryNet(node.acceptSocket);
    const refusingNet = createMemoryNet(() => {
      throw new Error('connection refused');
    });
    const stalledSocket = Object.assign(new EventEmitter(), {destroy() {}});
    const createConnection = jest
      .fn(workingNet.createConnection)
      .mockImplementationOnce(workingNet.createConnection)
      .mockImplementationOnce(refusingNet.createConnection)
      .mockImplementationOnce(() => stalledSocket);
    const feed = createSpotFeed({createConnection});
    const onSpot = jest.fn();
    feed.onSpot(onSpot);
    feed.connect(FEED_SETTINGS);
    await jest.advanceTimersByTimeAsync(0);

    node.dropConnection();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(createConnection).toHaveBeenCalledTimes(4);
    expect(onSpot).toHaveBeenCalledTimes(2);
  });
});

describe('retry', () => {
  test('waits until 30 s after the previous login', async () => {
    const {feed, loginTimesMs} = await startFakeNode({refusal: 'Sorry'});
    feed.retryLogin();
    feed.retryLogin();
    expect(feed.getState()).toMatchObject({
      retryAtMs: 30_000,
      retryAllowedAtMs: 30_000,
    });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(loginTimesMs).toEqual([0, 30_000]);
  });

  test('connects at once when the previous attempt sent no login', async () => {
    const {feed} = await startSpotFeed(socket => socket.destroy());
    const onState = jest.fn();
    feed.onState(onState);
    feed.retryLogin();
    expect(onState.mock.calls).toMatchObject([[{status: 'connecting'}]]);
  });

  test('obeys a lockout', async () => {
    const {feed, loginTimesMs} = await startFakeNode({
      refusal: 'N0CALL-7 is not allowed to login for another 117 secs',
    });
    feed.retryLogin();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(loginTimesMs).toEqual([0, 117_000]);
  });
});

describe('connect', () => {
  test('keeps the connection when the settings are unchanged', async () => {
    const {feed, loginTimesMs} = await startFakeNode();
    feed.connect({...FEED_SETTINGS});
    await jest.advanceTimersByTimeAsync(60_000);
    expect(loginTimesMs).toEqual([0]);
  });

  test.each([
    ['the same node', null, {}, 30_000],
    ['another call on the same node', null, {loginCall: 'K1ABC'}, 30_000],
    ['the refused credentials', 'Sorry', {}, 30_000],
    ['another host', null, {host: 'other.invalid'}, 0],
    ['a corrected call', 'Sorry', {loginCall: 'K1ABC'}, 0],
    ['a corrected password', 'Sorry', {password: 'example'}, 0],
  ])(
    'after close, times the login for %s',
    async (_, refusal, changes, expectedTimeMs) => {
      const {feed, loginTimesMs} = await startFakeNode({refusal});
      feed.close();
      feed.connect({...FEED_SETTINGS, ...changes});
      await jest.advanceTimersByTimeAsync(60_000);
      expect(loginTimesMs).toEqual([0, expectedTimeMs]);
    },
  );

  test('keeps one socket open when the settings are saved three times', async () => {
    const {feed, node} = await startFakeNode();
    for (const port of [7301, 7302, 7303]) {
      feed.connect({...FEED_SETTINGS, port});
      await jest.advanceTimersByTimeAsync(0);
      expect(node.getOpenSocketCount()).toBe(1);
    }
  });
});

describe('close', () => {
  test('leaves no socket and no timer', async () => {
    const {feed, node} = await startFakeNode();
    feed.close();
    await jest.advanceTimersByTimeAsync(0);
    expect([node.getOpenSocketCount(), jest.getTimerCount()]).toEqual([0, 0]);
  });

  test('cancels a scheduled reconnect', async () => {
    const {feed, node, loginTimesMs} = await startFakeNode();
    node.dropConnection();
    await jest.advanceTimersByTimeAsync(0);
    feed.close();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(loginTimesMs).toEqual([0]);
  });

  test('discards the rest of the chunk that is being read', async () => {
    const {feed, node, spots} = await startFakeNode();
    feed.onSpot(feed.close);
    node.sendLine(`${buildSpotLine()}\r\n${buildSpotLine()}`);
    await jest.advanceTimersByTimeAsync(0);
    expect(spots).toHaveLength(1);
  });
});
