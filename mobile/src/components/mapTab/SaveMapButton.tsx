// Offers to save the park in view while there is still a signal.
import type { Park } from '@guide/core/model';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { palette, radius, space, TOUCH_SIZE } from '../../theme';
import { Glyph, Sheet, Tap, Txt, useSheet } from '../common';
import { PackButton } from '../packs/PackButton';

export function SaveMapButton({ park }: { park: Park }) {
  const { t, say } = useWords();
  const sheet = useSheet();
  const online = useOnline();
  return (
    <>
      {online && (
        <Tap onPress={sheet.open} style={styles.button}>
          <Glyph name="download" size={20} color={palette.accent} />
          <Txt variant="detail" tone="text" style={styles.label}>
            {t('map.status.save')}
          </Txt>
        </Tap>
      )}
      <Sheet {...sheet.props} title={say.parkName(park)}>
        <PackButton parkId={park.id} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.gap,
    borderRadius: radius.panel,
    backgroundColor: palette.floating,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
