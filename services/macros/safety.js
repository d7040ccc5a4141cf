import {STEP_KINDS} from './stepKinds';

/** From the lowest class to the highest. */
export const SAFETY_CLASSES = ['Safe', 'Caution', 'Guarded'];

function hasStepTrait(steps, trait) {
  return steps.some(({kind}) => STEP_KINDS[kind][trait]);
}

/** Returns the chosen `safety`, raised to what the `steps` require. */
export function computeStoredSafety({safety, steps}) {
  return hasStepTrait(steps, 'isGuarded') ? 'Guarded' : safety;
}

/** Returns the class that `macro` shows and runs as at this moment. */
export function computeEffectiveSafety(macro, mayBeTransmitting) {
  const safety = computeStoredSafety(macro);
  const needsCaution =
    mayBeTransmitting && hasStepTrait(macro.steps, 'needsCaution');
  return safety === 'Safe' && needsCaution ? 'Caution' : safety;
}
