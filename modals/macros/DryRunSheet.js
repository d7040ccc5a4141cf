import {router} from 'expo-router';
import {useEffect} from 'react';
import StyledText from '../../components/base/StyledText';
import ActionButton from '../../components/controls/ActionButton';
import Sheet from '../../components/layout/Sheet';
import SafetyBadge from '../../components/SafetyBadge';
import {useMacroRunner, useMacroSafety} from '../../hooks/useMacroRunner';
import {useServices} from '../../hooks/useServices';
import {computeDryRun, EXAMPLE_SLICE} from '../../services/macros/dryRun';
import {useRadioStore} from '../../store/radioStores';
import {formatMegahertz} from '../../utils/formatting';
import DryRunStep from './DryRunStep';
import HoldToRunButton from './HoldToRunButton';

export default function DryRunSheet({macro, onClose}) {
  const {macroQueue} = useServices();
  const runMacro = useMacroRunner();
  const safety = useMacroSafety(macro);
  const slice = useRadioStore(view => view.selectedSlice);

  useEffect(() => macroQueue.markDryRunViewed(macro), [macroQueue, macro]);

  function handleRun() {
    onClose();
    runMacro(macro);
  }

  function showQueue() {
    onClose();
    router.navigate('/macros?view=queue');
  }

  return (
    <Sheet
      title={`Dry run: ${macro.name}`}
      badge={<SafetyBadge safety={safety} />}
      onClose={onClose}>
      <StyledText variant="caption">
        Nothing has been sent to the radio.{' '}
        {slice
          ? `This is what a run would do to slice ${slice.letter}.`
          : `With no slice to control, this starts from ${formatMegahertz(EXAMPLE_SLICE.frequencyHz)} ${EXAMPLE_SLICE.mode}.`}
      </StyledText>
      {computeDryRun(macro.steps, slice ?? EXAMPLE_SLICE).map(
        (prediction, index) => (
          <DryRunStep
            key={index}
            stepNumber={index + 1}
            prediction={prediction}
          />
        ),
      )}
      {safety === 'Guarded' ? (
        <HoldToRunButton macro={macro} onQueued={showQueue} />
      ) : (
        <ActionButton title="Run" tone="primary" onPress={handleRun} />
      )}
    </Sheet>
  );
}
