import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useShallow} from 'zustand/react/shallow';
import {TOUCH_SIZE} from '../../../assets/constants/spacing';
import {sharedStyles} from '../../../assets/styles/shared';
import Badge from '../../../components/base/Badge';
import StyledText from '../../../components/base/StyledText';
import KeyButton from '../../../components/controls/KeyButton';
import {useServices} from '../../../hooks/useServices';
import {useSliceProperty} from '../../../hooks/useSlice';
import {useRadioStore} from '../../../store/radioStores';
import {getFilterWidthHz} from '../../../utils/filters';
import {formatFilterWidth, joinDetails} from '../../../utils/formatting';

function describeSlice(slice) {
  const widthHz = getFilterWidthHz(slice);
  return joinDetails(
    slice.mode,
    widthHz && formatFilterWidth(widthHz),
    slice.rxAntenna,
  );
}

/** The slice switch, the selected slice's summary, and which slice transmits. */
export default function SliceBar() {
  const {deck} = useServices();
  const sliceIds = useRadioStore(
    useShallow(view => view.slices.map(slice => slice.id)),
  );
  const letters = useRadioStore(
    useShallow(view => view.slices.map(slice => slice.letter)),
  );
  const selectedId = useSliceProperty('id');
  const summary = useRadioStore(
    ({selectedSlice}) => selectedSlice && describeSlice(selectedSlice),
  );
  const txLetter = useRadioStore(
    view => view.slices.find(slice => slice.isTxSlice)?.letter,
  );
  const isOnAir = useRadioStore(view =>
    view.slices.some(slice => slice.isTransmitting),
  );

  return (
    <View style={[sharedStyles.row, styles.bar]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.slices}>
        {sliceIds.map((sliceId, index) => (
          <KeyButton
            key={sliceId}
            title={letters[index]}
            label={`Slice ${letters[index]}`}
            role="radio"
            isOn={sliceId === selectedId}
            onPress={() => deck.selectSlice(sliceId)}
            style={styles.sliceKey}
          />
        ))}
      </ScrollView>
      <StyledText variant="caption" isFixed>
        {summary}
      </StyledText>
      <Badge
        label={txLetter ? `TX ${txLetter}` : 'No TX'}
        fill={isOnAir ? 'danger' : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: TOUCH_SIZE, paddingRight: 6},
  slices: {flex: 1},
  sliceKey: {width: 48, height: TOUCH_SIZE},
});
