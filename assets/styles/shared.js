import {StyleSheet} from 'react-native';
import {COLORS} from '../constants/colors';
import {
  ADD_BUTTON_SIZE,
  CARD_RADIUS,
  GAP,
  MAX_CONTENT_WIDTH,
  SCREEN_PADDING,
} from '../constants/spacing';

export const sharedStyles = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
  },
  keyRow: {flex: 1, flexDirection: 'row'},
  stack: {gap: GAP},
  textStack: {flex: 1, gap: 3},
  centered: {alignItems: 'center', justifyContent: 'center'},
  centeredText: {textAlign: 'center'},
  card: {
    backgroundColor: COLORS.surface,
    borderRadius: CARD_RADIUS,
    padding: 12,
  },
  column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
  list: {flexGrow: 1, gap: GAP, paddingBottom: SCREEN_PADDING},
  addButtonClearance: {paddingBottom: ADD_BUTTON_SIZE + 2 * SCREEN_PADDING},
});
