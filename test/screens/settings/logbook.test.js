import {screen} from '@testing-library/react-native';
import {TEST_API_KEY} from '../../../dev/testLogins';
import {createAdifFile, formatAdif} from '../../support/adif';
import {FEED_RECORDS, renderSettings} from '../../support/app/renderApp';
import {
  fillField,
  getControl,
  queryControl,
  tapControls,
} from '../../support/app/userActions';

const ADIF_TEXT = formatAdif([
  {CALL: 'K1ABC', FREQ: '14.025', MODE: 'CW'},
  {COMMENT: 'no call'},
]);

async function testLink(baseUrl, apiKey) {
  await tapControls(/^Wavelog link/);
  fillField('Base URL', baseUrl);
  fillField('API key', apiKey);
  await tapControls('Test');
}

async function importText({files}, text) {
  files.pickFile.mockResolvedValue(createAdifFile(text));
  await tapControls(/^Import an ADIF file/);
}

async function getBadgeOfSpot({sendSpots}) {
  await sendSpots({dxCall: 'K1ABC', frequencyKHz: 14_025});
  await tapControls('Spots tab');
  return getControl(/^K1ABC/).props.accessibilityLabel.split(', ')[1];
}

test('Test lists the station profiles by name, all selected', async () => {
  await renderSettings();

  await testLink('log.example/wl/index.php\n', TEST_API_KEY);

  expect(getControl(/^Home/)).toBeChecked();
  expect(getControl(/^Portable/)).toBeChecked();
});

test.each([
  ['http://log.example', TEST_API_KEY, /unencrypted.*ADIF/],
  ['https://log.example', 'wl123', /key/],
])(
  'Test of %s with key %s names the cause and offers no Save',
  async (baseUrl, apiKey, expectedMessage) => {
    await renderSettings();

    await testLink(baseUrl, apiKey);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(queryControl('Save')).toBeNull();
  },
);

test('a saved link gives badges, also after a restart without the server', async () => {
  const app = await renderSettings({records: FEED_RECORDS});
  await testLink('log.example', TEST_API_KEY);
  await tapControls('Save');

  app.logbook.injectFailure('unreachable');
  await app.restartApp();
  await tapControls('Settings');

  expect(await getBadgeOfSpot(app)).toBe('New');
});

test('stores the API key only in secure storage', async () => {
  const {storage, secureStore} = await renderSettings();

  await testLink('log.example', TEST_API_KEY);
  await tapControls('Save');

  expect([...storage.values.values()].join()).not.toContain(TEST_API_KEY);
  expect(await secureStore.getItemAsync('shackdial.logbookApiKey')).toContain(
    TEST_API_KEY,
  );
});

test('Unlink removes the key and makes badges Unknown', async () => {
  const app = await renderSettings({statusByCall: {K1ABC: 'Worked'}});

  await tapControls(/^Wavelog link/, 'Unlink logbook', 'Unlink');

  expect(
    await app.secureStore.getItemAsync('shackdial.logbookApiKey'),
  ).toBeNull();
  expect(await getBadgeOfSpot(app)).toBe('Unknown');
});

test('a cancelled download keeps the previous index', async () => {
  const app = await renderSettings({statusByCall: {K1ABC: 'Worked'}});
  app.logbook.injectFailure('timeout');

  await tapControls(/^Download the whole log again/, 'Cancel');

  expect(await getBadgeOfSpot(app)).toBe('Worked');
});

test('an import reports the QSOs that it read and skipped', async () => {
  const app = await renderSettings();

  await importText(app, ADIF_TEXT);

  expect(
    screen.getByText(/log\.adi, imported .* 1 QSO read, 1 skipped/),
  ).toBeOnTheScreen();
});

test('a file that is not ADIF gets a message and keeps the previous index', async () => {
  const app = await renderSettings({records: FEED_RECORDS});
  await importText(app, ADIF_TEXT);

  await importText(app, 'call,band\nK1ABC,20m\n');

  expect(screen.getByRole('alert')).toHaveTextContent(/ADIF/);
  expect(await getBadgeOfSpot(app)).toBe('Worked');
});

test('Spots shows the date of an import after 24 h', async () => {
  const app = await renderSettings({records: FEED_RECORDS});
  await importText(app, ADIF_TEXT);

  jest.setSystemTime(Date.now() + 25 * 3_600_000);
  await tapControls('Spots tab');

  expect(
    screen.getByText(/^Badges use the log that you imported on/),
  ).toBeOnTheScreen();
});
