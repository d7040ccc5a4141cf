import ChoiceField from '../../components/controls/ChoiceField';
import {getBandLabel, RADIO_BANDS} from '../../utils/bands';
import {MODE_GROUPS} from '../../utils/modes';

const BAND_OPTIONS = [...RADIO_BANDS.map(band => band.name), '2m'];

/** Each field is `{value, onChange}`; an empty value means all. */
export default function BandModeFields({bandsField, modesField}) {
  return (
    <>
      <ChoiceField
        {...bandsField}
        label="Bands (all if none is selected)"
        options={BAND_OPTIONS}
        formatOption={getBandLabel}
        columnCount={6}
      />
      <ChoiceField
        {...modesField}
        label="Modes (all if none is selected)"
        options={MODE_GROUPS}
        columnCount={3}
      />
    </>
  );
}
