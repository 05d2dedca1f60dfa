// Controls at the foot of a screen, which a toast must not cover.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { keepToastsAbove } from '../../services/prompts';

export function ClearOfToasts({ onLayout, ...props }: ViewProps) {
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => keepToastsAbove(height), [height]));
  const measure = (event: LayoutChangeEvent) => {
    const { layout } = event.nativeEvent;
    // A hidden tab measures nothing.
    if (layout.width > 0) setHeight(layout.height);
    onLayout?.(event);
  };
  return <View {...props} onLayout={measure} />;
}
