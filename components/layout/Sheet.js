import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useRef} from 'react';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLORS} from '../../assets/constants/colors';
import {SCREEN_PADDING} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import {useBackButton} from '../../hooks/useBackButton';
import {useElementSize} from '../../hooks/useElementSize';
import {
  FieldFocusContext,
  useFocusedFieldScroll,
} from '../../hooks/useFocusedFieldScroll';
import {confirmDiscard} from '../../store/useConfirmationStore';
import StyledText from '../base/StyledText';
import IconButton from '../controls/IconButton';

const MAX_SHEET_WIDTH = 560;
// Keeps the DEMO banner visible above a full-height sheet.
const TOP_CLEARANCE = 28;

/** A bottom sheet. With `isDirty`, every way of dismissing it asks first. */
export default function Sheet({
  title,
  badge,
  isDirty = false,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [{width, height}, handleLayout] = useElementSize(useWindowDimensions());
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const {reportFocus, revealField} = useFocusedFieldScroll(
    scrollRef,
    contentRef,
  );

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  useBackButton(requestClose);

  return (
    <View
      style={sharedStyles.fill}
      collapsable={false}
      onLayout={handleLayout}
      onAccessibilityEscape={requestClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={styles.backdrop}
        onPress={requestClose}
      />
      <BottomSheet
        accessible={false}
        enablePanDownToClose={!isDirty}
        // Sliders and the hold button need their touches; the handle still drags.
        enableContentPanningGesture={false}
        enableOverDrag={false}
        // With topInset instead, a full-height sheet would be at position 0,
        // which the library ignores when the keyboard shrinks its container.
        maxDynamicContentSize={height - insets.top - TOP_CLEARANCE}
        onClose={onClose}
        style={{marginHorizontal: Math.max((width - MAX_SHEET_WIDTH) / 2, 0)}}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}>
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealField}>
          <View
            ref={contentRef}
            collapsable={false}
            style={[
              styles.content,
              {paddingBottom: insets.bottom + SCREEN_PADDING},
            ]}>
            <View style={sharedStyles.row}>
              <StyledText
                variant="title"
                role="heading"
                style={sharedStyles.fill}>
                {title}
              </StyledText>
              {badge}
              <IconButton icon="close" label="Close" onPress={requestClose} />
            </View>
            <FieldFocusContext value={reportFocus}>
              {children}
            </FieldFocusContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: 'rgba(0,0,0,0.6)'},
  background: {backgroundColor: COLORS.background},
  handle: {backgroundColor: COLORS.text},
  content: {gap: 12, paddingHorizontal: SCREEN_PADDING},
});
