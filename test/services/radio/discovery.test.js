import {createMemoryDgram} from '../../../services/demo/memoryDgram';
import {createDiscovery} from '../../../services/radio/discovery';
import {closeAfterTest} from '../../support/radioCleanup';
import {advanceTime} from '../../support/radioFixtures';
import {buildAnnouncement} from '../../support/radioPackets';

jest.useFakeTimers();

function throwSocketError() {
  throw new Error('operation not permitted');
}

async function startDiscovery(socketOverrides) {
  const dgram = createMemoryDgram();
  const states = [];
  const discovery = createDiscovery({onChange: state => states.push(state)});
  closeAfterTest({close: discovery.stopListening});
  discovery.startListening({
    createSocket: () => Object.assign(dgram.createSocket(), socketOverrides),
  });
  await advanceTime();
  return {
    discovery,
    dgram,
    getState: () => states.at(-1),
    announceRadio: text => dgram.deliverPacket(4992, buildAnnouncement(text)),
  };
}

test('updates the address of a radio with the same serial', async () => {
  const {announceRadio, getState} = await startDiscovery();

  announceRadio();
  announceRadio('ip=192.0.2.45');

  expect(getState().radios).toMatchObject([{ip: '192.0.2.45', packetCount: 2}]);
});

test.each([
  [16_999, 1],
  [17_000, 0],
])(
  '%i ms after the last packet, lists %i radio',
  async (elapsedMs, expectedCount) => {
    const {announceRadio, getState} = await startDiscovery();
    announceRadio();
    await advanceTime(9000);

    announceRadio();
    await advanceTime(elapsedMs);

    expect(getState().radios).toHaveLength(expectedCount);
  },
);

test('lists at most 50 radios', async () => {
  const {announceRadio, getState} = await startDiscovery();

  for (let serial = 0; serial < 60; serial++) {
    announceRadio(`serial=${serial}`);
  }

  expect(getState().radios).toHaveLength(50);
});

test('reports a failure to create the socket', async () => {
  const {discovery, getState} = await startDiscovery();

  discovery.startListening({createSocket: throwSocketError});

  expect(getState()).toEqual({radios: [], hasFailed: true});
});

test('recovers from a failed bind at the next start', async () => {
  const {discovery, dgram, announceRadio, getState} = await startDiscovery({
    bind: throwSocketError,
  });

  discovery.startListening(dgram);
  announceRadio();

  expect(getState()).toMatchObject({radios: {length: 1}, hasFailed: false});
});

test('keeps listening when it cannot join the multicast group', async () => {
  const {announceRadio, getState} = await startDiscovery({
    addMembership: throwSocketError,
  });

  announceRadio();

  expect(getState()).toMatchObject({radios: {length: 1}, hasFailed: false});
});

test('leaves no socket or timer after it stops', async () => {
  const {discovery, dgram, announceRadio} = await startDiscovery();
  discovery.startListening(dgram);
  announceRadio();

  discovery.stopListening();
  await jest.advanceTimersByTimeAsync(0);

  expect([dgram.countOpenSockets(), jest.getTimerCount()]).toEqual([0, 0]);
});
