import {View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import SectionTitle from '../../components/base/SectionTitle';
import StyledText from '../../components/base/StyledText';
import LinkRow from '../../components/controls/LinkRow';
import ValueSlider from '../../components/controls/ValueSlider';
import TuningStepsSheet from '../../modals/settings/TuningStepsSheet';
import {usePrefsStore, useStepSetStore} from '../../store/records/recordStores';
import {openSheet} from '../../store/useSheetStore';
import {formatCount, formatHertz, joinDetails} from '../../utils/formatting';
import {MAX_DETENTS_PER_TURN, MIN_DETENTS_PER_TURN} from '../../utils/prefs';
import PrefSwitch from './PrefSwitch';

export default function TuningSection() {
  const {valuesHz, defaultHz} = useStepSetStore();
  const detentsPerTurn = usePrefsStore(prefs => prefs.detentsPerTurn);
  return (
    <>
      <SectionTitle>Tuning</SectionTitle>
      <LinkRow
        title="Tuning steps"
        detail={joinDetails(
          formatCount(valuesHz.length, 'step'),
          `default ${formatHertz(defaultHz)}`,
        )}
        onPress={() => openSheet(TuningStepsSheet)}
      />
      <View style={sharedStyles.card}>
        <StyledText variant="label">Knob sensitivity</StyledText>
        <StyledText variant="caption">
          {detentsPerTurn} steps per turn
        </StyledText>
        <ValueSlider
          label="Knob sensitivity"
          value={detentsPerTurn}
          min={MIN_DETENTS_PER_TURN}
          max={MAX_DETENTS_PER_TURN}
          step={6}
          onChange={value => usePrefsStore.setState({detentsPerTurn: value})}
        />
      </View>
      <PrefSwitch
        name="haptics"
        title="Haptics"
        detail="A tick for each tuning step"
      />
      <PrefSwitch
        name="keepScreenOn"
        title="Keep screen on"
        detail="While a radio is connected"
      />
    </>
  );
}
