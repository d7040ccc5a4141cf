import {createSpotPublisher} from '../../../services/spots/spotPublisher';
import {advanceTime, createRadioFixture} from '../../support/radioFixtures';
import {createSpotFixture, SPOT_TIME_MS} from '../../support/spotFixtures';

const LIFETIME_MS = 600_000;

beforeEach(() => jest.useFakeTimers({now: SPOT_TIME_MS}));

function buildSpot(dxCall, fields) {
  return {
    ...createSpotFixture({dxCall}),
    id: dxCall,
    awardStatus: 'New',
    ...fields,
  };
}

const SPOTS = ['K1AA', 'K1BB', 'K1CC'].map(dxCall => buildSpot(dxCall));

async function startPublisher(spots) {
  const fixture = createRadioFixture();
  const {radio, session, transport} = fixture;
  const {setSpots} = createSpotPublisher(session);
  session.connect(radio.identity, transport);
  await advanceTime();
  radio.takeCommands();
  setSpots(spots);
  const listCalls = () =>
    [...radio.state.spotsByIndex.values()].map(({callsign}) => callsign);
  return {...fixture, setSpots, listCalls};
}

/** Resolves the commands that a change to `spots` causes. */
async function changeSpots({radio, setSpots}, spots) {
  await advanceTime(5000);
  radio.takeCommands();
  setSpots(spots);
  await advanceTime(5000);
  return radio.takeCommands();
}

test('sends one spot per 500 ms', async () => {
  const {listCalls} = await startPublisher(SPOTS);
  await advanceTime(1499);
  expect(listCalls()).toEqual(['K1AA', 'K1BB']);
  await advanceTime(1);
  expect(listCalls()).toEqual(['K1AA', 'K1BB', 'K1CC']);
});

test('sends no second spot while one is unanswered', async () => {
  const {radio, setSpots} = await startPublisher(SPOTS);
  radio.delayStep(1, 1900);
  await advanceTime(500);
  setSpots(SPOTS);
  await advanceTime(1899);
  expect(radio.receivedCommands).toHaveLength(1);
});

test('does not delay a tune while a spot is unanswered', async () => {
  const {radio, controls} = await startPublisher(SPOTS);
  radio.delayStep(1, 1900);
  await advanceTime(500);
  await controls.tuneTo({frequencyHz: 14_025_000});
  expect(radio.receivedCommands[1]).toBe('slice tune 0 14.025000');
});

test('does not repeat an unchanged spot', async () => {
  expect(await changeSpots(await startPublisher(SPOTS), [...SPOTS])).toEqual(
    [],
  );
});

test('replaces a spot whose badge changed', async () => {
  const fixture = await startPublisher([buildSpot('K1AA')]);
  expect(
    await changeSpots(fixture, [
      buildSpot('K1AA', {awardStatus: 'NeededBand'}),
    ]),
  ).toEqual(['spot remove 1', expect.stringContaining('color=#FFFF9800')]);
});

test("removes its own spots and keeps another program's", async () => {
  const fixture = await startPublisher(SPOTS);
  fixture.radio.runDesktopCommand('spot add rx_freq=7.0 callsign=W9XYZ');
  await changeSpots(fixture, []);
  expect(fixture.listCalls()).toEqual(['W9XYZ']);
});

test('keeps an index that the radio also returned for a listed spot', async () => {
  const repeatedSpot = buildSpot('K1AA', {id: 'repeat'});
  const fixture = await startPublisher([buildSpot('K1AA'), repeatedSpot]);
  await advanceTime(500);
  fixture.radio.state.lastSpotIndex--;
  expect(await changeSpots(fixture, [repeatedSpot])).toEqual([]);
});

test('does not remove an index after its lifetime', async () => {
  const fixture = await startPublisher(SPOTS);
  await advanceTime(LIFETIME_MS);
  expect(await changeSpots(fixture, [])).toEqual([]);
});

test('after the lifetime, sends only a spot that was reported again', async () => {
  const fixture = await startPublisher(SPOTS);
  await advanceTime(LIFETIME_MS);
  const spots = [SPOTS[0], buildSpot('K1BB', {receivedAt: Date.now()})];
  expect(await changeSpots(fixture, spots)).toEqual([
    expect.stringContaining('callsign=K1BB'),
  ]);
});

test('continues without repeating a refused spot', async () => {
  const {radio, listCalls} = await startPublisher(SPOTS);
  radio.rejectStep(1);
  await advanceTime(5000);
  expect(listCalls()).toEqual(['K1BB', 'K1CC']);
});

test('after a reconnect, sends the current spots and uses no earlier index', async () => {
  const {radio, setSpots} = await startPublisher(SPOTS);
  await advanceTime(5000);
  radio.takeCommands();
  radio.dropConnection();
  setSpots([SPOTS[2]]);
  await advanceTime(5000);
  expect(
    radio.receivedCommands.filter(command => command.startsWith('spot')),
  ).toEqual([expect.stringContaining('callsign=K1CC')]);
});

test('leaves no timer after the session closes', async () => {
  const {session} = await startPublisher(SPOTS);
  session.close();
  await advanceTime();
  expect(jest.getTimerCount()).toBe(0);
});
