import {useServices} from '../../../hooks/useServices';
import {useSliceProperty} from '../../../hooks/useSlice';
import {KEY_SIZE} from '../../../utils/layouts/tileTypes';
import {RADIO_MODES} from '../../../utils/modes';
import CellGrid from './CellGrid';
import ChoiceKey from './ChoiceKey';

export default function ModeTile({width, height}) {
  const {deck} = useServices();
  const currentMode = useSliceProperty('mode');
  const hasWideKeys =
    (width * height) / RADIO_MODES.length > 1.6 * KEY_SIZE ** 2;
  return (
    <CellGrid type="mode" width={width} height={height}>
      {RADIO_MODES.map(mode => (
        <ChoiceKey
          key={mode}
          title={mode}
          variant={hasWideKeys ? 'label' : 'badge'}
          isOn={mode === currentMode}
          value={mode}
          onSelect={deck.selectMode}
        />
      ))}
    </CellGrid>
  );
}
