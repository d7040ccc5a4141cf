import {useEffect, useState} from 'react';
import BusyMessage from '../../components/base/BusyMessage';
import {useServices} from '../../hooks/useServices';
import {useSliceProperty} from '../../hooks/useSlice';
import {getUserMessage} from '../../services/radio/radioErrors';
import {formatGain} from '../../utils/formatting';
import ChoiceSheet from '../ChoiceSheet';

export default function PreampSheet({onClose}) {
  const {deck} = useServices();
  const rfGainDb = useSliceProperty('rfGainDb');
  const [{stepsDb, errorMessage}, setRange] = useState({});

  useEffect(() => {
    deck.fetchRfGainStepsDb().then(
      fetchedStepsDb => setRange({stepsDb: fetchedStepsDb}),
      error => setRange({errorMessage: getUserMessage(error)}),
    );
  }, [deck]);

  return (
    <ChoiceSheet
      title="Preamp"
      hint="Applies to every slice on this panadapter."
      error={
        stepsDb?.length === 0
          ? 'The radio did not report its preamp range.'
          : errorMessage
      }
      options={stepsDb ?? []}
      formatOption={formatGain}
      columnCount={3}
      value={rfGainDb}
      onSelect={gainDb => deck.setControl('rfGainDb', gainDb)}
      onClose={onClose}>
      {!stepsDb && !errorMessage && (
        <BusyMessage message="Asking the radio for its range…" />
      )}
    </ChoiceSheet>
  );
}
