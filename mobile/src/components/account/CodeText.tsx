// A code to copy or read out, large and spaced.
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Txt } from '../common';

export const CodeText = ({ code }: { code: string }) => (
  <Txt variant="figure" centred selectable style={styles.code}>
    {code}
  </Txt>
);

const styles = StyleSheet.create({ code: { letterSpacing: 1, paddingVertical: space.small } });
