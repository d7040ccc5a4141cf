import {StyleSheet} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useConfirmationStore} from '../store/useConfirmationStore';
import {closeSheet, useSheetStore} from '../store/useSheetStore';
import ConfirmationSheet from './ConfirmationSheet';

const FADE_MS = 120;

function SheetLayer({isCovered = false, children}) {
  return (
    <Animated.View
      entering={FadeIn.duration(FADE_MS)}
      exiting={FadeOut.duration(FADE_MS)}
      aria-hidden={isCovered}
      style={StyleSheet.absoluteFill}>
      {children}
    </Animated.View>
  );
}

/** Renders the stack of open sheets, with any confirmation on top. */
export default function SheetHost() {
  const sheets = useSheetStore(state => state.sheets);
  const request = useConfirmationStore(state => state.request);
  return (
    <>
      {sheets.map(({id, Component, props}, index) => (
        <SheetLayer
          key={id}
          isCovered={request !== null || index < sheets.length - 1}>
          <Component {...props} onClose={() => closeSheet(id)} />
        </SheetLayer>
      ))}
      {request && (
        <SheetLayer key={request.title}>
          <ConfirmationSheet {...request} />
        </SheetLayer>
      )}
    </>
  );
}
