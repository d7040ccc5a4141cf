import {annotateSpot} from '../../../utils/spots/spotAnnotation';
import {filterSpots} from '../../../utils/spots/spotFilter';
import {SPOT_TIME_MS, createSpotFixture} from '../../support/spotFixtures';

const SPOTS = [
  {dxCall: 'K1ABC', frequencyKHz: 14_025},
  {dxCall: 'JA1ABC', frequencyKHz: 14_074, ageMs: 300_000},
  {dxCall: 'G4ABC', frequencyKHz: 7160, ageMs: 300_001},
  {dxCall: 'W2ABC', frequencyKHz: 432_200, ageMs: 600_000},
].map(fields => annotateSpot(createSpotFixture(fields)));
const DEFAULT_FILTER = {
  bands: [],
  modeGroups: [],
  maxAgeMinutes: 30,
  searchText: '',
  nowMs: SPOT_TIME_MS,
};

test.each([
  [{}, ['K1ABC', 'JA1ABC', 'G4ABC', 'W2ABC']],
  [{maxAgeMinutes: 5}, ['K1ABC', 'JA1ABC']],
  [{bands: ['40m', '70cm']}, ['G4ABC', 'W2ABC']],
  [{modeGroups: ['Digital']}, ['JA1ABC']],
  [{bands: ['20m'], modeGroups: ['CW', 'Phone']}, ['K1ABC']],
  [{searchText: ' 1ab '}, ['K1ABC', 'JA1ABC']],
])('the filter %j keeps %j', (filter, expectedCalls) => {
  const spots = filterSpots(SPOTS, {...DEFAULT_FILTER, ...filter});
  expect(spots.map(spot => spot.dxCall)).toEqual(expectedCalls);
});
