import {
  DEMO_CLUSTER_SETTINGS,
  createDemoClusterNet,
} from '../../../services/demo/demoCluster';
import {DEMO_SPOTS} from '../../../services/demo/cluster/demoSpots';
import {createSpotFeed} from '../../../services/spots/spotFeed';
import {createSpotList} from '../../../services/spots/spotList';
import {RADIO_BANDS} from '../../../utils/bands';

let feed;
let spots;

beforeEach(async () => {
  jest.useFakeTimers({now: Date.UTC(2027, 0, 1, 0, 0, 59)});
  const list = createSpotList({
    onChange(listedSpots) {
      spots = listedSpots;
    },
  });
  feed = createSpotFeed(createDemoClusterNet());
  feed.onSpot(list.addSpot);
  feed.connect(DEMO_CLUSTER_SETTINGS);
  await jest.advanceTimersByTimeAsync(250);
});
afterEach(() => jest.useRealTimers());

test('lists the whole script in order in the first update', () => {
  expect(spots.map(spot => spot.dxCall)).toEqual(
    DEMO_SPOTS.map(spot => spot.dxCall),
  );
});

test('covers every band of the radio and 2 m', () => {
  expect(new Set(spots.map(spot => spot.band))).toEqual(
    new Set([...RADIO_BANDS.map(band => band.name), '2m']),
  );
});

test('resolves an entity for every call', () => {
  expect(spots.filter(spot => spot.entity === null)).toEqual([]);
});

test('refreshes its rows without adding any for an hour', async () => {
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(spots).toHaveLength(DEMO_SPOTS.length);
  expect(Date.now() - spots.at(-1).receivedAt).toBeLessThan(300_000);
});

test('stops its timer when the feed closes', async () => {
  feed.close();
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});
