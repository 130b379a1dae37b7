import { useRef, type RefObject } from 'react';
import type { ScrollView, TextInputProps } from 'react-native';

import { SPACING } from '../theme/spacing';

interface FocusedFieldScroll {
  scrollViewProps: { ref: RefObject<ScrollView | null>; onLayout(): void };
  fieldProps: Pick<TextInputProps, 'onLayout' | 'onFocus' | 'onBlur'>;
}

/**
 * Keeps a multiline field visible when the keyboard shrinks its ScrollView; iOS does so for
 * single-line fields only. The field must be a direct child of the ScrollView.
 */
export function useFocusedFieldScroll(): FocusedFieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldOffsetRef = useRef(0);
  const isFocusedRef = useRef(false);

  function scrollToField(): void {
    if (isFocusedRef.current)
      scrollViewRef.current?.scrollTo({ y: fieldOffsetRef.current - SPACING.sm });
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onLayout: scrollToField },
    fieldProps: {
      onLayout: (event) => {
        fieldOffsetRef.current = event.nativeEvent.layout.y;
      },
      onFocus: () => {
        isFocusedRef.current = true;
        scrollToField();
      },
      onBlur: () => {
        isFocusedRef.current = false;
      },
    },
  };
}
