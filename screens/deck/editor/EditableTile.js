import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {COLORS} from '../../../assets/constants/colors';
import {TOUCH_SIZE} from '../../../assets/constants/spacing';
import {sharedStyles} from '../../../assets/styles/shared';
import Icon from '../../../components/base/Icon';
import StyledText from '../../../components/base/StyledText';
import {buildActionProps} from '../../../components/controls/accessibilityActions';
import IconButton from '../../../components/controls/IconButton';
import ResizeTileSheet from '../../../modals/deck/ResizeTileSheet';
import {editLayoutDraft} from '../../../store/useLayoutDraftStore';
import {openSheet} from '../../../store/useSheetStore';
import {findNearestFrameIndex} from '../../../utils/layouts/tileFrames';
import {moveTile, removeTile} from '../../../utils/layouts/tileEdits';
import {TILE_TYPES} from '../../../utils/layouts/tileTypes';
import TileMessage from '../tiles/TileMessage';

const MIN_FULL_LABEL_WIDTH = 200;

export default function EditableTile({frame, frames}) {
  const {type, ...position} = frame;
  const {label, description} = TILE_TYPES[type];
  const index = frames.indexOf(frame);
  const dragOffset = useSharedValue(null);
  const moveToIndex = toIndex => editLayoutDraft(moveTile, type, toIndex);

  // The tile takes the position of the one under its handle.
  function dropTile(offsetX, offsetY) {
    const point = {
      x: frame.left + TOUCH_SIZE / 2 + offsetX,
      y: frame.top + TOUCH_SIZE / 2 + offsetY,
    };
    moveToIndex(findNearestFrameIndex(frames, point));
  }

  const gesture = Gesture.Pan()
    .minDistance(0)
    .withTestId(`move-${type}`)
    .onUpdate(({translationX, translationY}) =>
      dragOffset.set({x: translationX, y: translationY}),
    )
    .onEnd(({translationX, translationY}, isCompleted) => {
      if (isCompleted) {
        scheduleOnRN(dropTile, translationX, translationY);
      }
    })
    .onFinalize(() => dragOffset.set(null));

  const dragStyle = useAnimatedStyle(() => {
    const offset = dragOffset.get();
    return {
      zIndex: offset ? 1 : 0,
      opacity: offset ? 0.85 : 1,
      borderColor: offset ? COLORS.accent : COLORS.track,
      transform: [{translateX: offset?.x ?? 0}, {translateY: offset?.y ?? 0}],
    };
  });

  return (
    <Animated.View
      style={[sharedStyles.card, styles.tile, position, dragStyle]}>
      <View style={styles.toolbar}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="button"
            aria-label={`Move ${label}, position ${index + 1} of ${frames.length}`}
            {...buildActionProps({
              moveEarlier: {
                label: 'Move earlier',
                onAction: () => moveToIndex(index - 1),
              },
              moveLater: {
                label: 'Move later',
                onAction: () => moveToIndex(index + 1),
              },
            })}
            style={[sharedStyles.centered, styles.handle]}>
            <Icon name="drag-indicator" color="accent" />
          </View>
        </GestureDetector>
        <StyledText
          variant={frame.width < MIN_FULL_LABEL_WIDTH ? 'badge' : 'label'}
          isFixed
          adjustsFontSizeToFit
          style={sharedStyles.fill}>
          {label}
        </StyledText>
        <IconButton
          icon="aspect-ratio"
          label={`Resize ${label}`}
          onPress={() => openSheet(ResizeTileSheet, {type})}
        />
        <IconButton
          icon="close"
          label={`Remove ${label}`}
          onPress={() => editLayoutDraft(removeTile, type)}
        />
      </View>
      {frame.height >= 2 * TOUCH_SIZE && (
        <TileMessage>{description}</TileMessage>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {position: 'absolute', padding: 0, paddingTop: 2, borderWidth: 1},
  toolbar: {flexDirection: 'row', alignItems: 'center'},
  handle: {width: TOUCH_SIZE, height: TOUCH_SIZE},
});
