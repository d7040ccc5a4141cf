import {createFakeSecureStore} from '../../../dev/FakeSecureStore';
import {
  createSecretStorage,
  deleteAllSecrets,
} from '../../../services/storage/secretStorage';
import storedSecrets from '../../fixtures/secrets.v1.json';
import {
  createFullStorage,
  createMemoryStorage,
} from '../../support/memoryStorage';
import {buildStoredValues} from '../../support/storedFixtures';

const NAME = 'logbookApiKey';
const SERVER = 'https://log.example/wl';

function openSecrets(
  storage = createMemoryStorage({values: buildStoredValues(storedSecrets)}),
) {
  const errors = [];
  const secureStore = createFakeSecureStore(storage);
  const secrets = createSecretStorage({
    secureStore,
    onError: message => errors.push(message),
  });
  return {...secrets, secureStore, values: storage.values, errors};
}

test.each([
  [NAME, SERVER, 'example-key'],
  ['spotFeedPassword', 'cluster.invalid', 'example-password'],
])(
  'opens %s from the version 1 fixture',
  async (name, server, expectedSecret) => {
    expect(await openSecrets().readSecret(name, server)).toBe(expectedSecret);
  },
);

test('reads a secret that it wrote', async () => {
  const {writeSecret, readSecret} = openSecrets();
  expect(await writeSecret(NAME, SERVER, 'new-key')).toBe(true);
  expect(await readSecret(NAME, SERVER)).toBe('new-key');
});

test("never returns another server's secret", async () => {
  expect(await openSecrets().readSecret(NAME, 'https://other.example')).toBe(
    '',
  );
});

test('reads a deleted secret as empty, without an error', async () => {
  const {deleteSecret, readSecret, errors} = openSecrets();
  await deleteSecret(NAME);
  expect(await readSecret(NAME, SERVER)).toBe('');
  expect(errors).toEqual([]);
});

test.each([
  '{"version":1,',
  JSON.stringify({version: 1, server: SERVER}),
  JSON.stringify({version: 2, server: SERVER, secret: 'other-format'}),
])('reports the unreadable entry %s', async text => {
  const {readSecret, values, errors} = openSecrets();
  values.set('shackdial.logbookApiKey', text);
  expect(await readSecret(NAME, SERVER)).toBe('');
  expect(errors).toEqual([expect.stringContaining('Enter it again')]);
});

test('reports a failed write', async () => {
  const {writeSecret, errors} = openSecrets(createFullStorage());
  expect(await writeSecret(NAME, SERVER, 'new-key')).toBe(false);
  expect(errors).toEqual([expect.stringContaining('Could not save')]);
});

test('reports a failed removal', async () => {
  const {deleteSecret, errors} = openSecrets(createFullStorage());
  await deleteSecret(NAME);
  expect(errors).toEqual([expect.stringContaining('Could not remove')]);
});

test('deleteAllSecrets leaves nothing', async () => {
  const {secureStore, values} = openSecrets();
  await deleteAllSecrets(secureStore);
  expect(values.size).toBe(0);
});
