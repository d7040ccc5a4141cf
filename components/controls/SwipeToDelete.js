import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {GAP} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import {IsSwipedContext} from '../base/TouchTarget';
import ActionButton from './ActionButton';

/** A screen reader cannot swipe, so the row must offer deletion another way too. */
export default function SwipeToDelete({title = 'Delete', onDelete, children}) {
  const [isSwiped, setIsSwiped] = useState(false);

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
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}>
      {/* The row follows the finger, so a swipe would end as a tap on its button. */}
      <IsSwipedContext value={isSwiped}>{children}</IsSwipedContext>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {width: 96, paddingLeft: GAP},
});
