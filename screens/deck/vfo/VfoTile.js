import {StyleSheet, View} from 'react-native';
import {TOUCH_SIZE} from '../../../assets/constants/spacing';
import {sharedStyles} from '../../../assets/styles/shared';
import {clampNumber} from '../../../utils/numbers';
import FrequencyReadout from './FrequencyReadout';
import SliceBar from './SliceBar';
import TuningKnob from './TuningKnob';
import {useTuning} from './useTuning';
import {KeypadKey, LockKey, PreviousKey, StepKey} from './VfoKeys';

const KEY_COLUMN_WIDTH = 76;
const MIN_STACKED_HEIGHT = 240;

/** The knob is below the readout, or beside it when the tile is low. */
export default function VfoTile({width, height}) {
  const {tuning, flashCount} = useTuning();
  const bodyHeight = height - TOUCH_SIZE;

  if (height < MIN_STACKED_HEIGHT) {
    const knobSize = Math.min(bodyHeight, width * 0.4);
    return (
      <>
        <SliceBar />
        <View style={styles.body}>
          <View style={sharedStyles.fill}>
            <FrequencyReadout
              width={width - knobSize}
              height={bodyHeight - TOUCH_SIZE}
              tuning={tuning}
              flashCount={flashCount}
            />
            <View style={styles.keyRow}>
              <StepKey />
              <KeypadKey />
              <LockKey />
              <PreviousKey />
            </View>
          </View>
          <TuningKnob size={knobSize} tuning={tuning} />
        </View>
      </>
    );
  }

  const readoutHeight = clampNumber(bodyHeight * 0.28, 56, 120);
  const knobSize = Math.min(
    bodyHeight - readoutHeight - 4,
    width - 2 * KEY_COLUMN_WIDTH,
  );
  return (
    <>
      <SliceBar />
      <FrequencyReadout
        width={width}
        height={readoutHeight}
        tuning={tuning}
        flashCount={flashCount}
      />
      <View style={styles.body}>
        <View style={styles.keyColumn}>
          <StepKey />
          <KeypadKey />
        </View>
        <TuningKnob size={knobSize} tuning={tuning} />
        <View style={styles.keyColumn}>
          <LockKey />
          <PreviousKey />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  keyRow: {flexDirection: 'row', height: TOUCH_SIZE},
  keyColumn: {alignSelf: 'flex-end', width: KEY_COLUMN_WIDTH, height: 96},
});
