// The card at the bottom of a map, about one place.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { space } from '../../theme';
import { GlyphButton, ItemRow, Panel, type ItemRowProps } from '../common';

interface PlaceCardProps extends Omit<ItemRowProps, 'trailing'> {
  onClose(): void;
  children?: ReactNode;
}

export function PlaceCard({ onClose, children, ...row }: PlaceCardProps) {
  const { t } = useWords();
  return (
    <Panel floating style={styles.card}>
      <ItemRow
        {...row}
        trailing={<GlyphButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />}
      />
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: space.gap },
  close: { alignSelf: 'flex-start', marginRight: -space.small },
});
