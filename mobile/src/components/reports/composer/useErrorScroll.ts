import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { SPACING } from '../../../constants/theme';

interface ErrorScroll<ErrorName> {
  scrollRef: RefObject<ScrollView | null>;
  /** Records the position of the section, a direct child of the scroll view, in which `errorName` is corrected. */
  recordSectionLayout(errorName: ErrorName, event: LayoutChangeEvent): void;
}

/** Scrolls a long form to the section of its current error. */
export function useErrorScroll<ErrorName extends string>(currentError: ErrorName | null): ErrorScroll<ErrorName> {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<ErrorName | null, number>());

  useEffect(() => {
    const offsetPx = offsetsRef.current.get(currentError);
    if (offsetPx !== undefined) scrollRef.current?.scrollTo({ y: offsetPx - SPACING.lg });
  }, [currentError]);

  return {
    scrollRef,
    recordSectionLayout: (errorName, { nativeEvent }) => offsetsRef.current.set(errorName, nativeEvent.layout.y),
  };
}
