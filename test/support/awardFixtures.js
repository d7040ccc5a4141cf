import {addQso, createAwardIndex} from '../../utils/awards/awardIndex';
import {createSpotClassifier} from '../../utils/awards/spotClassifier';
import {annotateSpot} from '../../utils/spots/spotAnnotation';
import {parseSpotLine} from '../../utils/spots/spotLine';

export function createQso(fields) {
  return {CALL: 'DL1ABC', BAND: '20m', MODE: 'CW', ...fields};
}

/** Returns `qsoCount` QSOs, each with a different park. */
export function createParkQsos(qsoCount) {
  return Array.from({length: qsoCount}, (_, index) =>
    createQso({CALL: 'K1ABC', DXCC: '291', POTA_REF: `US-${index}`}),
  );
}

export function createGoal(fields) {
  return {
    id: 'goal',
    name: 'Goal',
    program: 'DXCC',
    bands: [],
    modes: [],
    isConfirmedOnly: false,
    references: [],
    ...fields,
  };
}

/** Returns the index of `qsos`, each completed by `createQso`. */
export function buildIndex(qsos) {
  const awardIndex = createAwardIndex();
  qsos.forEach(fields => addQso(awardIndex, createQso(fields)));
  return awardIndex;
}

/** Classifies `spotText`, which is `kHz call comment`. */
export function classifySpotText(spotText, awardIndex, goals = []) {
  const spot = parseSpotLine(`DX de W3ABC: ${spotText} 1200Z`, Date.now());
  return createSpotClassifier(awardIndex, goals)(annotateSpot(spot));
}
