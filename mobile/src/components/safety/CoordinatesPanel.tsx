// The visitor's coordinates, large enough to read out to a dispatcher.
import { coordinateText, spacedCoordinates } from '@guide/core/geo';
import type { Fix } from '@guide/core/model';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { copyText } from '../../services/copyText';
import { parkNear } from '../../services/parkNear';
import { isFresh } from '../../services/whereabouts';
import { palette, space } from '../../theme';
import { GlyphButton, Panel, Txt } from '../common';

export function CoordinatesPanel({ fix, now }: { fix: Fix | null; now: number }) {
  const { t, say } = useWords();
  const park = fix && parkNear(fix);
  const old = fix && !isFresh(fix, now);
  return (
    <Panel style={[styles.panel, fix && styles.withButton]}>
      <View style={styles.text}>
        <Txt variant="label">{t('safety.sos.yourLocation')}</Txt>
        <Txt variant="display" role={undefined} selectable>
          {fix ? spacedCoordinates(fix) : t('safety.sos.unknown')}
        </Txt>
        {fix && (
          <Txt variant="detail" tone={old ? 'warning' : 'secondary'}>
            {dotted(
              say.accuracy(fix.acc),
              old && t('safety.sos.lastKnown', { ago: say.ago(fix.t, now) }),
              park && say.parkName(park),
            )}
          </Txt>
        )}
      </View>
      {fix && (
        <GlyphButton
          icon="content-copy"
          color={palette.accent}
          label={t('safety.sos.copy')}
          onPress={() => copyText(coordinateText(fix))}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 10 },
  withButton: { paddingRight: 0 },
  text: { flex: 1, gap: space.tight },
});
