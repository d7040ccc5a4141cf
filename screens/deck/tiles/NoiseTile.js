import {View} from 'react-native';
import {sharedStyles} from '../../../assets/styles/shared';
import CellGrid from './CellGrid';
import SliceSlider from './SliceSlider';
import SliceToggle from './SliceToggle';

export default function NoiseTile(size) {
  return (
    <CellGrid type="noise" {...size}>
      <View style={sharedStyles.keyRow}>
        <SliceToggle control="nrOn" title="NR" label="NR, noise reduction" />
        <SliceToggle control="nbOn" title="NB" label="NB, noise blanker" />
        <SliceToggle
          control="anfOn"
          title="ANF"
          label="ANF, automatic notch filter"
        />
      </View>
      <SliceSlider
        control="agcThreshold"
        label="AGC threshold"
        caption="AGC threshold"
      />
    </CellGrid>
  );
}
