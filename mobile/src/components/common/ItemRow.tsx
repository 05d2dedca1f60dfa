// One item: an icon or picture, a title, details, and a chevron when it opens something.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useTextRoom';
import { palette, space, TOUCH_SIZE, type IconName } from '../../theme';
import { Flanked } from './Flanked';
import { Glyph } from './Glyph';
import { Panel } from './Panel';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface ItemRowProps {
  title: string;
  details?: string;
  /** A third line, in the accent colour. */
  highlight?: string;
  /** Under the text. */
  footnote?: ReactNode;
  icon?: IconName;
  iconColor?: string;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron. It may be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

/** For a row inside a Panel or a Sheet. */
export function ItemRow({
  title,
  details,
  highlight,
  footnote,
  icon,
  iconColor = palette.accent,
  leading,
  trailing,
  onPress,
}: ItemRowProps) {
  const mark = leading ?? (icon && <Glyph name={icon} size={24} color={iconColor} />);
  const cramped = useIsCramped();
  const content = (
    <Flanked mark={mark} chevron={onPress && trailing === undefined ? palette.secondary : undefined}>
      <Txt variant="strong">{title}</Txt>
      {details ? <Txt variant="detail">{details}</Txt> : null}
      {highlight ? (
        <Txt variant="detail" tone="accent">
          {highlight}
        </Txt>
      ) : null}
      {footnote}
    </Flanked>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tap onPress={onPress} style={styles.main}>
          {content}
        </Tap>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {cramped && mark && trailing ? <View style={styles.corner}>{trailing}</View> : trailing}
    </View>
  );
}

/** The same row as a card of its own. */
export function ItemCard({ edge, ...row }: ItemRowProps & { edge?: string }) {
  return (
    <Panel edge={edge} style={styles.card}>
      <ItemRow {...row} iconColor={row.iconColor ?? edge} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  /** On the line that the mark has to itself. */
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    pointerEvents: 'box-none',
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: TOUCH_SIZE,
    paddingVertical: 6,
  },
  card: { paddingVertical: space.tight, paddingHorizontal: space.gap },
});
