import {
  POLL_INTERVAL_MS,
  REBUILD_BACKOFF_MS,
} from '../../../services/logbook/logbook';
import {MAX_INDEX_AGE_MS} from '../../../services/logbook/logbookState';
import {PAGE_SIZE} from '../../../services/logbook/wavelogClient';
import {
  createGoal,
  createParkQsos,
  createQso,
} from '../../support/awardFixtures';
import {
  LINK,
  openDownloadedLogbook,
  openLogbook,
} from '../../support/logbookFixture';

const advanceMs = durationMs => jest.advanceTimersByTimeAsync(durationMs);

async function startPolling(logbook, durationMs = 0) {
  logbook.startPolling();
  await advanceMs(durationMs);
}

function listCursors(server) {
  return server.requests.map(request => request.body.fetchfromid);
}

function createRateLimit(retryAfter) {
  return {status: 429, headers: {'retry-after': retryAfter}};
}

beforeEach(() => jest.useFakeTimers({now: Date.UTC(2027, 0, 1)}));
afterEach(() => jest.useRealTimers());

describe('schedule', () => {
  test('makes no request without a link', async () => {
    const {logbook, server} = await openLogbook({link: null});
    await startPolling(logbook, POLL_INTERVAL_MS);
    expect(server.requests).toEqual([]);
  });

  test('downloads as soon as a link is set', async () => {
    const {logbook, getStatus} = await openLogbook({link: null});
    await startPolling(logbook);
    await logbook.setLink(LINK);
    await advanceMs(0);
    expect(getStatus('DL1ABC')).toBe('Worked');
  });

  test('fetches a new QSO after 2 min', async () => {
    const {logbook, server, getStatus} = await openLogbook();
    await startPolling(logbook);
    server.qsos.push(createQso({CALL: 'JA1ABC'}));
    await advanceMs(POLL_INTERVAL_MS - 1);
    expect(getStatus('JA1ABC')).toBe('New');
    await advanceMs(1);
    expect(getStatus('JA1ABC')).toBe('Worked');
  });

  test('picks up a confirmation in the daily rebuild', async () => {
    const goals = [createGoal({isConfirmedOnly: true})];
    const {logbook, server, getStatus} = await openLogbook();
    await startPolling(logbook);
    server.qsos[0].QSL_RCVD = 'Y';
    await advanceMs(MAX_INDEX_AGE_MS - 1);
    expect(getStatus('DL1ABC', goals)).toBe('New');
    await advanceMs(1);
    expect(getStatus('DL1ABC', goals)).toBe('Worked');
  });

  test('sends only deltas for an hour after a failed rebuild', async () => {
    const {logbook, server} = await openDownloadedLogbook();
    await advanceMs(MAX_INDEX_AGE_MS);
    server.injectFailure({status: 500}, {skipCount: 1, count: 1});
    await startPolling(logbook);
    const requestCount = server.requests.length;
    await advanceMs(REBUILD_BACKOFF_MS - 1);
    expect(listCursors(server).slice(requestCount)).toEqual(Array(29).fill(1));
    await advanceMs(1);
    expect(listCursors(server).slice(requestCount)).toContain(0);
  });

  test('does not restart a cancelled download at the next poll', async () => {
    const {logbook, server} = await openLogbook();
    server.injectFailure('timeout');
    await startPolling(logbook);
    logbook.cancelTransfer();
    await advanceMs(POLL_INTERVAL_MS);
    expect(server.requests).toHaveLength(1);
  });

  test.each(['timeout', createRateLimit('60')])(
    'stopPolling during %j leaves no timer, transfer or message',
    async failure => {
      const {logbook, server, getState} = await openLogbook();
      server.injectFailure(failure);
      await startPolling(logbook);
      logbook.stopPolling();
      await advanceMs(0);
      expect(jest.getTimerCount()).toBe(0);
      expect(getState()).toMatchObject({transfer: null, errorMessage: null});
    },
  );

  test('restarts a download when polling stops and starts at once', async () => {
    const {logbook, server, getStatus} = await openLogbook();
    server.injectFailure('timeout', {count: 1});
    await startPolling(logbook);
    logbook.stopPolling();
    await startPolling(logbook);
    expect(getStatus('DL1ABC')).toBe('Worked');
  });
});

describe('expiry', () => {
  test.each([500, 401])('is Unknown after 24 h of status %d', async status => {
    const {logbook, server, getStatus} = await openDownloadedLogbook();
    server.injectFailure({status});
    await startPolling(logbook, MAX_INDEX_AGE_MS - 1);
    expect(getStatus('DL1ABC')).toBe('Worked');
    await advanceMs(1);
    expect(getStatus('DL1ABC')).toBe('Unknown');
  });

  test('an expired stored index is Unknown until a request succeeds', async () => {
    const {storage} = await openDownloadedLogbook();
    await advanceMs(MAX_INDEX_AGE_MS);
    const {logbook, getStatus} = await openLogbook({storage});
    expect(getStatus('DL1ABC')).toBe('Unknown');
    await logbook.refreshIndex();
    expect(getStatus('DL1ABC')).toBe('Worked');
  });
});

describe('401', () => {
  test('stops all further requests', async () => {
    const {logbook, server} = await openLogbook();
    server.injectFailure({status: 401});
    await startPolling(logbook, POLL_INTERVAL_MS * 3);
    await logbook.refreshIndex();
    await logbook.rebuildIndex();
    expect(server.requests).toHaveLength(1);
  });

  test('is cleared by saving the link again', async () => {
    const {logbook, server} = await openLogbook();
    server.injectFailure({status: 401}, {count: 1});
    await logbook.refreshIndex();
    await logbook.setLink({...LINK});
    expect(await logbook.refreshIndex()).toBe(true);
  });
});

describe('429', () => {
  test.each(['30', 'Fri, 01 Jan 2027 00:00:30 GMT'])(
    'repeats the same page after Retry-After: %s',
    async retryAfter => {
      const {logbook, server} = await openLogbook({
        qsos: createParkQsos(PAGE_SIZE + 1),
      });
      server.injectFailure(createRateLimit(retryAfter), {
        skipCount: 1,
        count: 1,
      });
      await startPolling(logbook, 29_999);
      expect(listCursors(server)).toEqual([0, 1000]);
      await advanceMs(10);
      expect(listCursors(server)).toEqual([0, 1000, 1000, 1001]);
    },
  );

  test('sends nothing during a long Retry-After', async () => {
    const {logbook, server, getState} = await openLogbook();
    server.injectFailure(createRateLimit('3600'), {count: 1});
    await startPolling(logbook, 30 * 60_000);
    await logbook.refreshIndex();
    expect(server.requests).toHaveLength(1);
    expect(getState().errorMessage).toMatch('30 min');
  });

  test('gives up after three attempts', async () => {
    const {logbook, server} = await openLogbook();
    server.injectFailure(createRateLimit('1'));
    await startPolling(logbook, 60_000);
    expect(server.requests).toHaveLength(3);
  });
});
