import {StyleSheet, View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {GAP} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import ActionButton from './ActionButton';

/** A screen reader cannot swipe, so the row must offer deletion another way too. */
export default function SwipeToDelete({title = 'Delete', onDelete, children}) {
  function renderAction(progress, translation, swipeable) {
    function handlePress() {
      swipeable.close();
      onDelete();
    }

    return (
      <View style={styles.action} aria-hidden>
        <ActionButton
          title={title}
          tone="danger"
          isCompact
          onPress={handlePress}
          style={sharedStyles.fill}
        />
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      renderRightActions={renderAction}
      overshootRight={false}>
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {width: 96, paddingLeft: GAP},
});
