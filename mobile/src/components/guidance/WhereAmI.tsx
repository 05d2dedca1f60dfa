// The visitor's trail, nearest landmark, height and coordinates.
import { coordinateText, spacedCoordinates } from '@guide/core/geo';
import type { Beeline } from '@guide/core/guidance';
import type { Fix } from '@guide/core/model';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { copyText } from '../../services/copyText';
import { surroundingsOf, type Surroundings } from '../../services/guidance/whereAmI';
import { attempt } from '../../services/prompts';
import { isFresh } from '../../services/whereabouts';
import { useAppSelector } from '../../store/appStore';
import { selectFacilities } from '../../store/catalogSelectors';
import { palette, space } from '../../theme';
import { GlyphButton, Panel, Txt } from '../common';
import { sentenceCase } from './stepWords';

export function WhereAmI({ fix }: { fix: Fix }) {
  const { t, say } = useWords();
  const nowMs = useNow(10_000);
  const facilities = useAppSelector(selectFacilities);
  // The last answer stays up while the next is worked out, so that it does not flicker with each fix.
  const [around, setAround] = useState<Surroundings>();
  useEffect(() => {
    let wanted = true;
    void attempt(() => surroundingsOf(fix, facilities).then(found => wanted && setAround(found)));
    return () => void (wanted = false);
  }, [fix, facilities]);

  const { park, trail, landmark, height } = around ?? {};
  const lies = (name: string, { distanceM, bearing }: Beeline) =>
    t('guidance.where.lies', {
      name: sentenceCase(name),
      distance: say.distance(distanceM),
      direction: say.direction(bearing),
    });
  function headline() {
    if (!trail || trail.way)
      return t(!around ? 'common.loading' : park ? 'guidance.where.offTrail' : 'guidance.where.noPark');
    const { name, kind } = trail.segment;
    return name
      ? t('guidance.where.on', { name })
      : t(kind === 'road' ? 'guidance.where.onUnnamedRoad' : 'guidance.where.onUnnamedTrail');
  }
  const lines = [
    !isFresh(fix, nowMs) && t('guidance.step.old', { ago: say.ago(fix.t, nowMs) }),
    trail?.way && lies(say.trailName(trail.segment), trail.way),
    landmark && lies(say.facilityName(landmark.facility), landmark.way),
    dotted(
      park && say.parkName(park),
      height &&
        t(height.byGps ? 'guidance.where.heightByGps' : 'guidance.where.height', { height: say.height(height.metres) }),
    ),
  ];
  const copy = () => copyText(coordinateText(fix));
  return (
    <Panel edge={palette.link} style={styles.panel}>
      <Txt variant="label">{t('guidance.where.title')}</Txt>
      <Txt variant="strong">{headline()}</Txt>
      {lines.map((line, index) =>
        line ? (
          <Txt key={index} variant="detail" tone={index === 0 ? 'warning' : 'text'}>
            {line}
          </Txt>
        ) : null,
      )}
      <View style={styles.coordinates}>
        <Txt variant="detail" selectable style={styles.figures}>
          {dotted(spacedCoordinates(fix), say.accuracy(fix.acc))}
        </Txt>
        <GlyphButton icon="content-copy" label={t('guidance.where.copy')} color={palette.accent} onPress={copy} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.tight, paddingBottom: 0 },
  coordinates: { flexDirection: 'row', alignItems: 'center', marginTop: -space.small, marginRight: -space.gap },
  figures: { flex: 1, fontVariant: ['tabular-nums'] },
});
