import KeyButton from '../../../components/controls/KeyButton';
import {useServices} from '../../../hooks/useServices';
import {useRadioStore} from '../../../store/radioStores';
import {findBand, RADIO_BANDS} from '../../../utils/bands';
import CellGrid from './CellGrid';

export default function BandTile(size) {
  const {deck} = useServices();
  const currentBand = useRadioStore(view =>
    findBand(view.selectedSlice?.frequencyHz),
  );
  return (
    <CellGrid type="band" {...size}>
      {RADIO_BANDS.map(band => (
        <KeyButton
          key={band.name}
          title={band.label}
          role="radio"
          isOn={band === currentBand}
          onPress={() => deck.selectBand(band.name)}
        />
      ))}
    </CellGrid>
  );
}
