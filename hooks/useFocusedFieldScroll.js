import {createContext, useRef} from 'react';

// Leaves the field's label visible above it.
const LABEL_HEIGHT = 28;

export const FieldFocusContext = createContext(null);

/**
 * Keeps the focused field in view when the keyboard shrinks a scroll view.
 * Provide `reportFocus` through FieldFocusContext and call `revealField` on layout.
 */
export function useFocusedFieldScroll(scrollRef, contentRef) {
  const lastInputRef = useRef(null);

  function reportFocus(inputRef) {
    lastInputRef.current = inputRef;
  }

  function revealField() {
    const input = lastInputRef.current?.current;
    if (input?.isFocused()) {
      input.measureLayout(contentRef.current, (left, top) =>
        scrollRef.current?.scrollTo({y: Math.max(top - LABEL_HEIGHT, 0)}),
      );
    }
  }

  return {reportFocus, revealField};
}
