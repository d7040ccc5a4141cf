import {COMMAND_PROMPT, startLoggedInFeed} from '../../support/spotFeedFixture';

const PROBE = '\r\n';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

describe('in the foreground', () => {
  test('probes 5 min after the last data', async () => {
    const {receivedChunks, sendChunks} = await startLoggedInFeed();
    await jest.advanceTimersByTimeAsync(100_000);
    await sendChunks('To ALL de W3ABC: hello\r\n');
    await jest.advanceTimersByTimeAsync(299_999);
    expect(receivedChunks).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(receivedChunks).toEqual([PROBE]);
  });

  test('stays connected when the probe is answered', async () => {
    const {feed, sendChunks} = await startLoggedInFeed();
    await jest.advanceTimersByTimeAsync(300_000);
    await sendChunks(COMMAND_PROMPT);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(feed.getState().status).toBe('connected');
  });

  test('disconnects 60 s after an unanswered probe', async () => {
    const {feed} = await startLoggedInFeed();
    await jest.advanceTimersByTimeAsync(360_000);
    expect(feed.getState()).toMatchObject({
      status: 'disconnected',
      retryAtMs: 365_000,
    });
  });
});

describe('after suspend', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await startLoggedInFeed();
    fixture.feed.suspendConnection();
  });

  test('leaves the socket open and sends nothing', async () => {
    await jest.advanceTimersByTimeAsync(600_000);
    expect(fixture.sockets).toMatchObject([{destroyed: false}]);
    expect(fixture.receivedChunks).toEqual([]);
  });

  test('probes once on resume', async () => {
    fixture.feed.resumeConnection();
    fixture.feed.resumeConnection();
    await jest.advanceTimersByTimeAsync(0);
    expect(fixture.receivedChunks).toEqual([PROBE]);
  });

  test('disconnects 15 s after an unanswered probe on resume', async () => {
    fixture.feed.resumeConnection();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(fixture.feed.getState().status).toBe('disconnected');
  });

  test('postpones a reconnect until resume', async () => {
    fixture.sockets[0].destroy();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(fixture.sockets).toHaveLength(1);
    fixture.feed.resumeConnection();
    await jest.advanceTimersByTimeAsync(0);
    expect(fixture.sockets).toHaveLength(2);
  });

  test('keeps logins 30 s apart on resume', async () => {
    fixture.sockets[0].destroy();
    await jest.advanceTimersByTimeAsync(1000);
    fixture.feed.resumeConnection();
    await jest.advanceTimersByTimeAsync(28_999);
    expect(fixture.sockets).toHaveLength(1);
  });
});
