import {
  advanceTime,
  connectRadioFixture,
  createRadioFixture,
} from '../../support/radioFixtures';

jest.useFakeTimers();

const HANDSHAKE_COMMANDS = [
  'client program ShackDial',
  'info',
  'sub client all',
  'client bind client_id=5D1A7C0E-0000-4000-8000-00000000D1A1',
  'sub slice all',
  'sub pan all',
  'sub tx all',
  'sub radio all',
  'keepalive enable',
];

async function connectWithFault(applyFault, overrides) {
  const {radio, session, transport} = createRadioFixture();
  applyFault(radio);
  session.connect({...radio.identity, ...overrides}, transport);
  await advanceTime(2000);
  return session.getSession();
}

function connectWithResult(command, resultName) {
  return connectWithFault(radio =>
    radio.rejectStep(HANDSHAKE_COMMANDS.indexOf(command) + 1, resultName),
  );
}

test('joins as a non-GUI client and binds to the station', async () => {
  const {handshakeCommands} = await connectRadioFixture();

  expect(handshakeCommands).toEqual(HANDSHAKE_COMMANDS);
});

test('has the slices when the session becomes Connected', async () => {
  const {radio, session, transport, getSlice} = createRadioFixture();
  const slices = [];
  session.onConnection(() => slices.push(getSlice()));

  await session.connect(radio.identity, transport);

  expect(slices).toMatchObject([{letter: 'A', frequencyHz: 14_074_000}]);
});

test.each([
  'info',
  'sub pan all',
  'sub tx all',
  'sub radio all',
  'keepalive enable',
])('connects although "%s" is refused', async command => {
  const {state} = await connectWithResult(command, 'unknownSubscription');

  expect(state).toBe('Connected');
});

test('accepts an informational result for a required subscription', async () => {
  const {state} = await connectWithResult('sub slice all', 'unknownProgram');

  expect(state).toBe('Connected');
});

test.each(['sub client all', 'sub slice all'])(
  'fails with the result code when "%s" is refused',
  async command => {
    expect(
      await connectWithResult(command, 'unknownSubscription'),
    ).toMatchObject({
      state: 'Disconnected',
      errorMessage: 'The radio refused the command (code 500000A3).',
    });
  },
);

test('fails when the peer sends no greeting', async () => {
  expect(await connectWithFault(radio => radio.setSilent(true))).toMatchObject({
    state: 'Disconnected',
    errorMessage: 'Something answered at that address, but not a radio.',
  });
});

test.each([
  [
    'a typed address',
    {serial: undefined, model: undefined, nickname: undefined},
  ],
  [
    'the former address of a saved radio',
    {serial: '1', model: 'FLEX-6300', nickname: 'Old'},
  ],
])('takes the identity of the radio at %s', async (_, overrides) => {
  const {radio} = await connectWithFault(() => {}, overrides);

  expect(radio).toMatchObject({
    serial: '0000-0000-6600-0001',
    model: 'FLEX-6600',
    nickname: 'Shack',
  });
});

test('keeps the more exact model name from discovery', async () => {
  const {radio} = await connectWithFault(() => {}, {model: 'FLEX-6600M'});

  expect(radio.model).toBe('FLEX-6600M');
});
