// A code to copy or read out, large and spaced.
import { StyleSheet } from 'react-native';
import { Txt } from '../common';

export const CodeText = ({ code }: { code: string }) => (
  <Txt variant="figure" centred selectable style={styles.code}>
    {code}
  </Txt>
);

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
