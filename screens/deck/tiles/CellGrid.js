import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  countCellsPerRow,
  KEY_SIZE,
  TILE_TYPES,
} from '../../../utils/layouts/tileTypes';

/** Uses as many rows as the width needs, and more where cells would be upright. */
function countRows({cellCount, minCellWidth, width, height}) {
  const minRowCount = Math.ceil(
    cellCount / countCellsPerRow(width, minCellWidth),
  );
  const idealAspectRatio = (2 * minCellWidth) / KEY_SIZE;
  const idealRowCount = Math.round(
    Math.sqrt((cellCount * idealAspectRatio * height) / width),
  );
  return Math.max(
    minRowCount,
    Math.min(idealRowCount, Math.floor(height / KEY_SIZE)),
  );
}

/** Fills a tile of `type` with its children, as equal cells. */
export default function CellGrid({type, width, height, children}) {
  const cellCount = Children.count(children);
  const {minCellWidth} = TILE_TYPES[type];
  const columnCount = Math.ceil(
    cellCount / countRows({cellCount, minCellWidth, width, height}),
  );
  const cellWidth = width / columnCount;
  const cellHeight = height / Math.ceil(cellCount / columnCount);

  return (
    <View style={{height}}>
      {Children.map(children, (child, index) => (
        <View
          style={[
            styles.cell,
            {
              left: (index % columnCount) * cellWidth,
              top: Math.floor(index / columnCount) * cellHeight,
              width: cellWidth,
              height: cellHeight,
            },
          ]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {position: 'absolute'},
});
