import {findBand} from '../bands';
import {findEntity} from '../entities';
import {findGrid, findReferences, findState} from './commentFields';

/** Returns a parseSpotLine result with `id` and the fields that awards use. */
export function annotateSpot(parsedSpot, id) {
  // Without a JIT compiler, this literal is faster than extending a spread.
  const {dxCall, frequencyHz, mode, spotter, comment, receivedAt} = parsedSpot;
  const entity = findEntity(dxCall);
  return {
    id,
    dxCall,
    frequencyHz,
    mode,
    spotter,
    receivedAt,
    comment: comment.replace(/\s{2,}/g, ' '),
    band: findBand(frequencyHz)?.name ?? null,
    entity,
    grid: findGrid(comment),
    state: findState(comment, entity?.dxccCode),
    references: findReferences(comment),
  };
}
