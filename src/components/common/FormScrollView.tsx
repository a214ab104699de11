import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Leaves room for the hint or error under a field. */
const inputBottomMargin = 32;

/**
 * Keeps the focused input visible while the keyboard reduces the viewport. On iOS, React Native does
 * so only with `automaticallyAdjustKeyboardInsets`, which cannot keep a footer above the keyboard.
 */
export function FormScrollView(props: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const viewport = useRef({ top: 0, height: 0 });

  const scrollToFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) {
      return;
    }
    // The callback runs only for an input inside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minViewportTop = top + height + inputBottomMargin - viewport.current.height;
        if (viewport.current.top < minViewportTop) {
          scrollViewRef.current?.scrollTo({ y: Math.min(minViewportTop, top) });
        }
      },
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        scrollToFocusedInput();
        props.onLayout?.(event);
      }}
      onContentSizeChange={(width, height) => {
        scrollToFocusedInput();
        props.onContentSizeChange?.(width, height);
      }}
      onScroll={event => {
        viewport.current.top = event.nativeEvent.contentOffset.y;
        props.onScroll?.(event);
      }}
      scrollEventThrottle={16}
    />
  );
}
