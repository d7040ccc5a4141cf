import {findBand} from '../bands';
import {findEntity} from '../entities';
import {findGrid, findReferences, findState} from './commentFields';

/** Adds the fields that filters and awards use to a parseSpotLine result. */
export function annotateSpot(parsedSpot) {
  const {dxCall, frequencyHz, comment} = parsedSpot;
  const entity = findEntity(dxCall);
  return {
    ...parsedSpot,
    comment: comment.replace(/\s{2,}/g, ' '),
    band: findBand(frequencyHz)?.name ?? null,
    entity,
    grid: findGrid(comment),
    state: findState(comment, entity?.dxccCode),
    references: findReferences(comment),
  };
}
