// Anything that can be tapped: it dims while pressed, and a failure of its action is shown.
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { attempt } from '../../services/prompts';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function Tap({ onPress, style, ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={onPress && (() => void attempt(onPress))}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
