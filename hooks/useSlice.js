import {useRadioStore, useVfoStore} from '../store/radioStores';
import {useStepSetStore} from '../store/records/recordStores';

/** Returns one property of the selected slice; other changes cause no render. */
export function useSliceProperty(property) {
  return useRadioStore(view => view.selectedSlice?.[property]);
}

/** Returns the chosen tuning step, or the default if the list no longer has it. */
export function useTuningStepHz() {
  const stepHz = useVfoStore(vfo => vfo.stepHz);
  return useStepSetStore(({valuesHz, defaultHz}) =>
    valuesHz.includes(stepHz) ? stepHz : defaultHz,
  );
}
