import {formatLiveSpot} from '../../services/demo/cluster/clusterFormat';
import {parseSpotLine} from '../../utils/spots/spotLine';

export const SPOT_TIME_MS = Date.UTC(2027, 0, 7, 12, 0);

const DEFAULT_FIELDS = {
  dxCall: 'K1ABC',
  frequencyKHz: 14_025,
  comment: '',
  spotter: 'W3ABC',
};

/** Returns a live spot line with `fields` in place of DEFAULT_FIELDS. */
export function buildSpotLine(fields) {
  return formatLiveSpot({...DEFAULT_FIELDS, ...fields}, SPOT_TIME_MS);
}

/** Returns that line parsed, as received `ageMs` before SPOT_TIME_MS. */
export function createSpotFixture({ageMs = 0, ...fields} = {}) {
  return parseSpotLine(buildSpotLine(fields), SPOT_TIME_MS - ageMs);
}
