// Lays out what floats over the Map tab, so that nothing overlaps and some map always shows.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FULL_TEXT_SCALE, TextScaleLimit, useTextScale } from '../../hooks/useTextRoom';
import { useWords } from '../../hooks/useWords';
import { palette, radius, space } from '../../theme';
import { ClearOfToasts, ActionButton, GlyphButton, Shade, Sheet } from '../common';
import type { SceneInsets } from '../map/scene';
import { RAIL_WIDTH } from './ToolRail';

/** Larger text would leave no map, so past this a button shows the same cards in a sheet, where they grow in full. */
const TEXT_SCALE_LIMIT = 1.3;
/** From this height there is room for the next turn at any text size. */
const TALL = 600;
/** The share of the height that a folded card leaves open below the messages. */
const OPEN_SHARE = 0.42;
const FOLDED_LEAST = 72;
/** A card this little too tall is left whole. */
const FOLD_SLACK = 24;
const BOTTOM = 6;
/** Cards change size one after another, and the map should move once. */
const SETTLE_MS = 100;
/** Room for a pin at the edge of what is framed. */
const CLEAR = 20;

export const FIRST_INSETS: SceneInsets = { top: 120, right: RAIL_WIDTH + 16, bottom: 80, left: CLEAR };

interface MapOverlayProps {
  messages: ReactNode;
  /** The rail at the right. It is given the height that it may take. */
  tools(height: number): ReactNode;
  /** The row above the card. It is given the button that folds the card, when there is one. */
  foot(foldButton: ReactNode): ReactNode;
  /** The card stays up for long, so it must leave room for the map. */
  foldable: boolean;
  /** There is a card to read. */
  hasCard: boolean;
  /** Told how much of the map is covered. */
  onInsetsChange: Dispatch<SetStateAction<SceneInsets>>;
  /** The bottom card. */
  children: ReactNode;
}

/** A hidden tab measures nothing, and keeps its last height. */
function useHeight(initial: number) {
  const [height, setHeight] = useState(initial);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setHeight(Math.round(layout.height));
  };
  return [height, measure] as const;
}

export function MapOverlay({ messages, tools, foot, foldable, hasCard, onInsetsChange, children }: MapOverlayProps) {
  const { t } = useWords();
  const top = useSafeAreaInsets().top + space.mapInset;
  const [height, measure] = useHeight(Infinity);
  const [upperHeight, measureUpper] = useHeight(Infinity);
  const [messagesHeight, measureMessages] = useHeight(88);
  const [lowerHeight, measureLower] = useHeight(80);
  const [cardHeight, measureCard] = useHeight(0);
  const [unfolded, setUnfolded] = useState(false);
  const foldedHeight = Math.max(FOLDED_LEAST, height * (1 - OPEN_SHARE) - messagesHeight);
  const offersLargePrint = useTextScale() > TEXT_SCALE_LIMIT && hasCard;
  const [largePrint, setLargePrint] = useState(false);
  if (largePrint && !offersLargePrint) setLargePrint(false);
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => setLargePrint(false)), [navigation]);
  const folds = foldable && cardHeight > foldedHeight + FOLD_SLACK;
  if (unfolded && !folds) setUnfolded(false);

  const measured = height !== Infinity;
  useEffect(() => {
    if (!measured) return;
    const next = { top: top + messagesHeight + CLEAR, bottom: BOTTOM + lowerHeight + CLEAR };
    const report = () =>
      onInsetsChange(last => (last.top === next.top && last.bottom === next.bottom ? last : { ...last, ...next }));
    const timer = setTimeout(report, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [measured, top, messagesHeight, lowerHeight, onInsetsChange]);

  const foldButton = offersLargePrint ? (
    <ActionButton label={t('map.tools.largePrint')} onPress={() => setLargePrint(true)} style={styles.largePrint} />
  ) : folds ? (
    <GlyphButton
      floating
      icon={unfolded ? 'chevron-double-down' : 'chevron-double-up'}
      label={t(unfolded ? 'map.tools.fold' : 'map.tools.unfold')}
      color={palette.accent}
      onPress={() => setUnfolded(!unfolded)}
      style={styles.fold}
    />
  ) : null;
  const messageList = (
    <View style={styles.messages} onLayout={measureMessages}>
      <TextScaleLimit value={foldable && height >= TALL ? FULL_TEXT_SCALE : TEXT_SCALE_LIMIT}>
        {messages}
      </TextScaleLimit>
    </View>
  );

  return (
    <TextScaleLimit value={TEXT_SCALE_LIMIT}>
      <View style={[styles.overlay, { top }]} onLayout={measure}>
        <View style={styles.upper} onLayout={measureUpper}>
          {/* A scroll view takes the touches meant for the map, so it is used only when it must be. */}
          {messagesHeight > upperHeight ? (
            <ScrollView focusable style={styles.column}>
              {messageList}
            </ScrollView>
          ) : (
            <View style={[styles.column, styles.passing]}>{messageList}</View>
          )}
          {tools(upperHeight)}
        </View>
        <ClearOfToasts style={styles.lower} onLayout={measureLower}>
          {foot(foldButton)}
          <ScrollView persistentScrollbar style={[styles.card, folds && !unfolded && { maxHeight: foldedHeight }]}>
            <View onLayout={measureCard}>{!largePrint && children}</View>
          </ScrollView>
          {folds && !unfolded && (
            <View style={styles.fade}>
              <Shade from={0} />
            </View>
          )}
        </ClearOfToasts>
      </View>
      <Sheet visible={largePrint} title={t('map.tools.largePrint')} onClose={() => setLargePrint(false)}>
        <TextScaleLimit value={FULL_TEXT_SCALE}>
          {foldable && messages}
          {children}
        </TextScaleLimit>
      </Sheet>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: space.mapInset,
    right: space.mapInset,
    bottom: BOTTOM,
    gap: 6,
    pointerEvents: 'box-none',
  },
  upper: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: space.small, pointerEvents: 'box-none' },
  column: { flex: 1, maxHeight: '100%', borderRadius: radius.panel },
  passing: { pointerEvents: 'box-none' },
  messages: { gap: 6, pointerEvents: 'box-none' },
  lower: { maxHeight: '82%', gap: 6, pointerEvents: 'box-none' },
  card: { flexGrow: 0, borderRadius: radius.panel },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 22,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    pointerEvents: 'none',
  },
  largePrint: { borderRadius: radius.pill, marginBottom: space.tight, paddingHorizontal: 10 },
  fold: { alignSelf: 'flex-end', marginBottom: space.tight },
});
