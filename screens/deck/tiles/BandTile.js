import {useServices} from '../../../hooks/useServices';
import {useRadioStore} from '../../../store/radioStores';
import {findBand, RADIO_BANDS} from '../../../utils/bands';
import CellGrid from './CellGrid';
import ChoiceKey from './ChoiceKey';

export default function BandTile(size) {
  const {deck} = useServices();
  const currentBand = useRadioStore(view =>
    findBand(view.selectedSlice?.frequencyHz),
  );
  return (
    <CellGrid type="band" {...size}>
      {RADIO_BANDS.map(band => (
        <ChoiceKey
          key={band.name}
          title={band.label}
          isOn={band === currentBand}
          value={band.name}
          onSelect={deck.selectBand}
        />
      ))}
    </CellGrid>
  );
}
