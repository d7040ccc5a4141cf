import {inspect} from 'node:util';
import * as fc from 'fast-check';
import {createDownloader} from '../../../services/logbook/downloader';
import {
  PAGE_SIZE,
  testLogbookLink,
} from '../../../services/logbook/wavelogClient';
import {createFakeLogbook} from '../../FakeLogbook';
import {
  buildIndex,
  createParkQsos,
  createQso,
} from '../../support/awardFixtures';
import {startLogbookServer} from '../../support/logbookServer';
import {assertProperty} from '../../support/properties';
import {waitUntil} from '../../support/waitUntil';

const V1_KEY = 'wlloopback';
const V2_TOKEN = 'wl2_loopback';

let server;

async function startClient(apiKey, options) {
  const fakeLogbook = createFakeLogbook({apiKey, ...options});
  server = await startLogbookServer(fakeLogbook);
  const {httpClient, baseUrl} = server;
  const testLink = () => testLogbookLink({httpClient, baseUrl, apiKey});
  const downloadIndex = ({stationIds = [1], ...downloadOptions} = {}) =>
    createDownloader(httpClient, {baseUrl, apiKey, stationIds}).downloadIndex({
      onProgress() {},
      ...downloadOptions,
    });
  return {fakeLogbook, testLink, downloadIndex};
}

afterEach(() => server.close());

describe.each([
  ['API v1 with JSON', V1_KEY, '3.2.8'],
  ['API v1 with ADIF', V1_KEY, '2.2.1'],
  ['API v2', V2_TOKEN, '3.2.8'],
])('%s', (description, apiKey, version) => {
  const stationQsos = [createQso({CALL: 'ZL1ABC', stationId: 2}), createQso()];

  test('lists the station profiles', async () => {
    const {fakeLogbook, testLink} = await startClient(apiKey, {version});
    expect(await testLink()).toEqual({stations: fakeLogbook.stations});
  });

  test('reports a key that the server refuses', async () => {
    const {testLink} = await startClient(apiKey, {version, apiKey: 'other'});
    await expect(testLink()).rejects.toThrow('did not accept the API key');
  });

  test('downloads every page', async () => {
    const qsos = createParkQsos(PAGE_SIZE * 2 + 1);
    const {downloadIndex} = await startClient(apiKey, {version, qsos});
    expect((await downloadIndex()).awardIndex).toEqual(buildIndex(qsos));
  });

  test.each([
    [[2], stationQsos.slice(0, 1)],
    [[1, 2], stationQsos],
  ])('downloads the stations %j', async (stationIds, expectedQsos) => {
    const {downloadIndex} = await startClient(apiKey, {
      version,
      qsos: stationQsos,
    });
    expect((await downloadIndex({stationIds})).awardIndex).toEqual(
      buildIndex(expectedQsos),
    );
  });

  test('adds each new QSO to an earlier download once', async () => {
    const {fakeLogbook, downloadIndex} = await startClient(apiKey, {
      version,
      qsos: [createQso()],
    });
    const base = await downloadIndex();
    fakeLogbook.qsos.push(createQso({CALL: 'JA1ABC'}));
    expect((await downloadIndex({base})).awardIndex).toEqual(
      buildIndex(fakeLogbook.qsos),
    );
  });

  test('rejects any JSON that is not a page', async () => {
    const {fakeLogbook, downloadIndex} = await startClient(apiKey, {version});
    await assertProperty(
      fc.asyncProperty(fc.json(), async body => {
        fakeLogbook.injectFailure({body});
        await expect(downloadIndex()).rejects.toThrow(
          /does not understand|web page/,
        );
      }),
      50,
    );
  });
});

test.each([
  ['Cloudlog', V1_KEY, {version: null}, /Cloudlog.*ADIF/],
  ['an old Wavelog', V1_KEY, {version: '2.2'}, /2\.2\.0.*2\.2\.1.*ADIF/],
  ['a missing scope', V2_TOKEN, {scopes: ['station:read']}, /qso:read/],
  ['no stations', V1_KEY, {stations: []}, /no station profiles/],
])(
  'the test names %s',
  async (description, apiKey, options, expectedMessage) => {
    const {testLink} = await startClient(apiKey, options);
    await expect(testLink()).rejects.toThrow(expectedMessage);
  },
);

test.each([
  [{status: 401, body: {error: {code: 'token_expired'}}}, 'expired'],
  [{status: 400}, 'redirects'],
  [{status: 403}, 'refused access'],
  ['unreachable', 'could not be reached'],
])('the test explains %j', async (failure, expectedMessage) => {
  const {fakeLogbook, testLink} = await startClient(V2_TOKEN);
  fakeLogbook.injectFailure(failure);
  await expect(testLink()).rejects.toThrow(expectedMessage);
});

test.each([
  'unreachable',
  {status: 401, body: {reason: `bad key ${V1_KEY}`}},
  {body: `<html>${V1_KEY}</html>`},
])('the error for %j does not contain the key', async failure => {
  const {fakeLogbook, testLink} = await startClient(V1_KEY);
  fakeLogbook.injectFailure(failure);
  const errorText = await testLink().catch(error => inspect(error, {depth: 9}));
  expect(errorText).not.toMatch(V1_KEY);
});

test.each([V1_KEY, V2_TOKEN])('%s: names a deleted station', async apiKey => {
  const {downloadIndex} = await startClient(apiKey);
  await expect(downloadIndex({stationIds: [9]})).rejects.toThrow(
    'station profile',
  );
});

test('aborts a request that has no response yet', async () => {
  const {fakeLogbook, downloadIndex} = await startClient(V1_KEY);
  fakeLogbook.injectFailure('timeout');
  const controller = new AbortController();
  const download = downloadIndex({signal: controller.signal});
  await waitUntil(() => fakeLogbook.requests.length === 1);
  controller.abort();
  await expect(download).rejects.toThrow('Cancelled');
});
