import {RadioError} from '../radioErrors';
import {SLICE_CONTROLS} from './sliceControls';

/** When a change that affects the transmitted signal is refused. */
export const TRANSMIT_POLICIES = {
  touch: (view, slice) => slice.isTransmitting,
  unconfirmedMacro: view => view.isTransmitting,
  confirmedMacro: () => false,
};

/**
 * The one transmit check. It runs before a change is shown and again
 * immediately before its command is written, and throws a RadioError.
 */
export function assertChangeAllowed(
  view,
  slice,
  {control},
  {transmitPolicy = TRANSMIT_POLICIES.touch, signal} = {},
) {
  const {affectsTransmit, requiresUnlocked} = SLICE_CONTROLS[control];
  // A band command switches antenna relays, so no confirmation permits it on air.
  const isBandChange = control === 'band';
  const isBlocked = isBandChange
    ? view.isTransmitting
    : transmitPolicy(view, slice);

  if (signal?.aborted) {
    throw new RadioError('cancelled', `${control} change was aborted`);
  }
  if (affectsTransmit && isBlocked) {
    throw new RadioError(
      'transmitting',
      `${control} cannot change during transmit`,
    );
  }
  if (isBandChange && view.isTransmitting === null) {
    throw new RadioError('transmitStateUnknown', 'no interlock state received');
  }
  if (requiresUnlocked && slice.isLocked) {
    throw new RadioError('sliceLocked', `slice ${slice.index} has lock=1`);
  }
}

/** Returns the slice of `view` with `sliceId`; throws when it no longer exists. */
export function requireSlice(view, sliceId) {
  const slice = view.slices.find(({id}) => id === sliceId);
  if (!slice) {
    throw new RadioError('sliceRemoved', `no slice has id ${sliceId}`);
  }
  return slice;
}
