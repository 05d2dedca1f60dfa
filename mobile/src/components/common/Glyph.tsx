// An icon. Screen readers skip it, so the control around it carries the label.
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { palette, type IconName } from '../../theme';

export function Glyph({ name, size = 22, color = palette.text }: { name: IconName; size?: number; color?: string }) {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
