import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** Leaves room above the input for its label. */
const TOP_MARGIN = 48;

/**
 * Returns the props that make a ScrollView bring its focused input to the top when the keyboard
 * opens. KeyboardAvoidingView only shrinks the view, and iOS does not scroll it.
 */
export function useScrollToFocusedInput() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && contentRef.current?.contains(input)) {
        input.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current.scrollTo({ y: Math.max(y - TOP_MARGIN, 0) }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return { ref: scrollRef, innerViewRef: contentRef };
}
