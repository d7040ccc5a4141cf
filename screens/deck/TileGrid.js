import {useWindowDimensions, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {sharedStyles} from '../../assets/styles/shared';
import EmptyState from '../../components/base/EmptyState';
import {useElementSize} from '../../hooks/useElementSize';
import {computeTileFrames} from '../../utils/layouts/tileFrames';

/**
 * Renders `TileComponent` for each tile of `layout`. The scroll view is
 * gesture-handler's, so that a tuning gesture and a scroll exclude each other.
 */
export default function TileGrid({layout, TileComponent}) {
  const windowSize = useWindowDimensions();
  const [viewport, handleLayout] = useElementSize(windowSize);
  const {frames, height} = computeTileFrames(layout, viewport);

  if (frames.length === 0) {
    return (
      <EmptyState
        icon="dashboard"
        title="This layout has no tiles"
        message="Edit the layout and add the ones you use."
      />
    );
  }
  return (
    <View style={sharedStyles.fill} onLayout={handleLayout}>
      <ScrollView
        persistentScrollbar
        indicatorStyle="white"
        scrollEnabled={height > viewport.height}
        contentContainerStyle={{height}}>
        {frames.map(frame => (
          <TileComponent key={frame.type} frame={frame} frames={frames} />
        ))}
      </ScrollView>
    </View>
  );
}
