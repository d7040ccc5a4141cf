import {screen} from '@testing-library/react-native';
import {TEST_API_KEY} from '../../../dev/testLogins';
import {DEFAULT_PREFS} from '../../../utils/prefs';
import {splitBytes} from '../../support/adif';
import {
  createGoalRecords,
  createLayoutRecords,
  createMacroRecords,
} from '../../support/app/records';
import {
  renderApp,
  renderConnectedApp,
  renderSettings,
} from '../../support/app/renderApp';
import {
  advanceTime,
  getControl,
  tapControls,
} from '../../support/app/userActions';
import {createFullStorage} from '../../support/memoryStorage';

const records = {
  ...createMacroRecords({Net: [['mode', 'LSB']]}),
  ...createGoalRecords({name: 'Mixed', program: 'DXCC'}),
  ...createLayoutRecords('signal'),
  stepSet: {valuesHz: [50, 250], defaultHz: 250},
  prefs: {...DEFAULT_PREFS, myCall: 'K1ABC'},
};

async function exportBackup({files}) {
  await tapControls(/^Export a backup/);
  return files.shareJsonFile.mock.lastCall[1];
}

async function pickBackup({files}, text) {
  const bytes = new TextEncoder().encode(text);
  files.pickFile.mockResolvedValue({
    sizeBytes: bytes.length,
    byteChunks: splitBytes(bytes),
  });
  await tapControls(/^Import a backup/);
}

test('starting the app writes nothing', async () => {
  const {storage} = await renderApp();

  expect(storage.values.size).toBe(0);
});

test('reports an unreadable record and still loads the others', async () => {
  await renderSettings({records: {...records, macros: 'damaged'}});

  expect(screen.getByText(/macros could not be read/)).toBeOnTheScreen();
  expect(getControl('My callsign, K1ABC')).toBeOnTheScreen();
});

test('reports a failed write', async () => {
  await renderSettings({storage: createFullStorage()});

  await tapControls('Haptics');

  expect(screen.getByText(/Could not save your preferences/)).toBeOnTheScreen();
});

describe('"Delete all data"', () => {
  let app;

  beforeEach(async () => {
    app = await renderConnectedApp({records, statusByCall: {K1ABC: 'Worked'}});
    await tapControls('Settings tab', 'Delete all data', 'Delete everything');
    await advanceTime(1000);
  });

  test('empties both storages', async () => {
    expect([...app.storage.values.keys()]).toEqual([]);
    expect(
      await app.secureStore.getItemAsync('shackdial.logbookApiKey'),
    ).toBeNull();
  });

  test('deletes the cached copies of backups and logs', () => {
    expect(app.files.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  test('closes the radio and feed connections', () => {
    expect(app.radio.openSockets.size).toBe(0);
    expect(app.cluster.getOpenSocketCount()).toBe(0);
  });

  test('shows the same Settings as the next start', async () => {
    const listTexts = () =>
      screen.getAllByText(/./).map(element => element.props.children);
    await tapControls('Settings');
    const textsAfterDeletion = listTexts();

    await app.restartApp();
    await tapControls('Settings');

    expect(textsAfterDeletion).toEqual(listTexts());
    expect(getControl('My callsign, Not set')).toBeOnTheScreen();
  });
});

test('export, "Delete all data" and import restore equal records', async () => {
  const app = await renderSettings({records});
  const backupText = await exportBackup(app);
  await tapControls('Delete all data', 'Delete everything', 'Settings');

  await pickBackup(app, backupText);
  expect(screen.getByText('Adds macros: Net')).toBeOnTheScreen();
  await tapControls('Import');

  for (const [name, data] of Object.entries(records)) {
    expect(
      JSON.parse(app.storage.values.get(`shackdial/${name}`)).data,
    ).toEqual(data);
  }
});

test('a backup contains no secret', async () => {
  const app = await renderSettings({records, statusByCall: {}});

  expect(await exportBackup(app)).not.toContain(TEST_API_KEY);
});

test('an invalid backup gets a message and changes nothing', async () => {
  const app = await renderSettings();

  await pickBackup(app, '{"format": "shackdial-backup", "vers');

  expect(screen.getByText(/^Nothing was imported/)).toBeOnTheScreen();
  expect(app.storage.values.size).toBe(0);
});
