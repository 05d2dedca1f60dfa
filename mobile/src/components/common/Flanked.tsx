// Words between a mark and a chevron. With large text on a small screen, those two share a line above the words.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useTextRoom';
import { space } from '../../theme';
import { Glyph } from './Glyph';

interface FlankedProps {
  /** An icon or a picture. */
  mark?: ReactNode;
  /** The chevron's colour, if there is one. */
  chevron?: string;
  children: ReactNode;
}

/** For a parent that lays out a row. */
export function Flanked({ mark, chevron, children }: FlankedProps) {
  const stacked = useIsCramped();
  const end = chevron ? <Glyph name="chevron-right" color={chevron} /> : null;
  return (
    <>
      {!stacked && mark}
      <View style={styles.words}>
        {stacked && mark ? (
          <View style={styles.above}>
            {mark}
            {end}
          </View>
        ) : null}
        {children}
      </View>
      {!(stacked && mark) && end}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 1 },
  above: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingVertical: space.tight },
});
