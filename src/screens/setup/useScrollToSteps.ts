import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollViewInstance } from 'react-native';

interface ScrollToSteps {
  scrollViewRef: RefObject<ScrollViewInstance | null>;
  onViewportLayout(event: LayoutChangeEvent): void;
  onStepsLayout(event: LayoutChangeEvent): void;
}

/** While `isTyping`, keeps the steps in view as the system keyboard shrinks the viewport. */
export function useScrollToSteps(isTyping: boolean): ScrollToSteps {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [stepsY, setStepsY] = useState(0);

  useEffect(() => {
    if (isTyping) {
      scrollViewRef.current?.scrollTo({ y: stepsY, animated: false });
    }
  }, [isTyping, stepsY, viewportHeight]);

  return {
    scrollViewRef,
    onViewportLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onStepsLayout: event => setStepsY(event.nativeEvent.layout.y),
  };
}
