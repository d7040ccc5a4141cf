import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import {useSessionStore} from '../../store/radioStores';
import {TILE_PADDING, TILE_TYPES} from '../../utils/layouts/tileTypes';
import {TILE_COMPONENTS} from './tiles';

const TITLE_HEIGHT = 22;
const MIN_TITLED_HEIGHT_RATIO = 1.5;

/** A working tile. It shows its title when it has the height to spare. */
export default function LiveTile({frame: {type, ...position}}) {
  const isLost = useSessionStore(({state}) => state === 'Lost');
  const {label, isUntitled, getMinContentHeight} = TILE_TYPES[type];
  const TileContent = TILE_COMPONENTS[type];
  const width = position.width - 2 * TILE_PADDING;
  const height = position.height - 2 * TILE_PADDING;
  const hasTitle =
    !isUntitled &&
    height >= MIN_TITLED_HEIGHT_RATIO * getMinContentHeight(width);

  return (
    <View
      style={[sharedStyles.card, styles.tile, position, isLost && styles.lost]}>
      {hasTitle && (
        <StyledText
          variant="caption"
          role="heading"
          isFixed
          style={styles.title}>
          {label}
        </StyledText>
      )}
      <TileContent
        width={width}
        height={height - (hasTitle ? TITLE_HEIGHT : 0)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {position: 'absolute', padding: TILE_PADDING},
  lost: {opacity: 0.5},
  title: {flexShrink: 0, height: TITLE_HEIGHT, paddingTop: 2, paddingLeft: 6},
});
