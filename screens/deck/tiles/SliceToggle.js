import KeyButton from '../../../components/controls/KeyButton';
import {useServices} from '../../../hooks/useServices';
import {useSliceProperty} from '../../../hooks/useSlice';

/** A key that switches a boolean `control` of the selected slice. */
export default function SliceToggle({control, onIcon, offIcon, ...keyProps}) {
  const {deck} = useServices();
  const isOn = useSliceProperty(control) === true;
  return (
    <KeyButton
      role="switch"
      icon={isOn ? onIcon : offIcon}
      isOn={isOn}
      onPress={() => deck.setControl(control, !isOn)}
      {...keyProps}
    />
  );
}
