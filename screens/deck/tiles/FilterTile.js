import {useServices} from '../../../hooks/useServices';
import {useSliceProperty} from '../../../hooks/useSlice';
import {useRadioStore} from '../../../store/radioStores';
import {findFilterPresetHz, getFilterWidthsHz} from '../../../utils/filters';
import {formatFilterWidth, formatHertz} from '../../../utils/formatting';
import CellGrid from './CellGrid';
import ChoiceKey from './ChoiceKey';
import TileMessage from './TileMessage';

export default function FilterTile(size) {
  const {deck} = useServices();
  const mode = useSliceProperty('mode');
  const currentWidthHz = useRadioStore(
    ({selectedSlice}) => selectedSlice && findFilterPresetHz(selectedSlice),
  );
  const widthsHz = getFilterWidthsHz(mode);

  if (widthsHz.length === 0) {
    return <TileMessage>The filter is fixed in {mode}.</TileMessage>;
  }
  return (
    <CellGrid type="filter" {...size}>
      {widthsHz.map(widthHz => (
        <ChoiceKey
          key={widthHz}
          title={formatFilterWidth(widthHz)}
          label={`Filter ${formatHertz(widthHz)}`}
          isOn={widthHz === currentWidthHz}
          value={widthHz}
          onSelect={deck.setFilterWidth}
        />
      ))}
    </CellGrid>
  );
}
