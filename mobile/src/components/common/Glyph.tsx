// An icon. Screen readers skip it, so the control around it carries the label.
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { palette, type IconName } from '../../theme';

interface GlyphProps {
  name: IconName;
  size?: number;
  color?: string;
}

export const Glyph = memo(function Glyph({ name, size = 22, color = palette.text }: GlyphProps) {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
});
