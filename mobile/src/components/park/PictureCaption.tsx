// Words at the foot of a large picture. The shade grows with them, so that large text stays readable on a bright sky.
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';
import { Shade } from '../common';

export function PictureCaption({ children, style }: ViewProps) {
  return (
    <View style={[styles.caption, style]}>
      <Shade from={0} strength={1} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: 130, paddingHorizontal: space.gutter, gap: 3, pointerEvents: 'none' },
});
