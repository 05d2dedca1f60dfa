// Parks side by side, a row for each thing that decides between them.
import { metresBetween } from '@guide/core/geo';
import { closedTrailIdsOf, DIFFICULTIES, isSerious, type Park } from '@guide/core/model';
import { advisoriesDuring, type Stay } from '@guide/core/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRoughPlace } from '../../hooks/useFix';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { zoneOf } from '../../services/catalog';
import { needLocation } from '../../services/whereabouts';
import { useAppSelector } from '../../store/appStore';
import { selectAdvisories, selectHasWholeGuide, selectTrails } from '../../store/catalogSelectors';
import { palette, radius, scalable, space } from '../../theme';
import { ActionButton, GlyphButton, ParkCover, Tap, Txt } from '../common';
import { parkKind } from '../park/parkLabels';

const NARROWEST_COLUMN = 104;

interface CompareTableProps {
  parks: Park[];
  dates: Pick<Stay, 'startDate' | 'endDate'>;
  onRemove(park: Park): unknown;
  onPlan(park: Park): unknown;
}

export function CompareTable({ parks, dates, onRemove, onPlan }: CompareTableProps) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const whole = useAppSelector(selectHasWholeGuide);
  const { width, fontScale } = useWindowDimensions();
  const nowMs = useNow();
  const here = useRoughPlace();
  const allTrails = useAppSelector(selectTrails);
  const allAdvisories = useAppSelector(selectAdvisories);
  const columns = Math.max(2, parks.length);
  const column = {
    width: (width - 2 * space.gutter - (columns - 1) * space.small) / columns,
    minWidth: scalable(NARROWEST_COLUMN * fontScale),
  };

  const cells = (draw: (park: Park) => ReactNode, label?: string) => (
    <View style={styles.cells}>
      {parks.map(park => (
        <View
          key={park.id}
          role="group"
          aria-label={label && `${say.prose(park.name)}: ${label}`}
          style={[styles.cell, column]}
        >
          {draw(park)}
        </View>
      ))}
    </View>
  );
  const row = (label: string, draw: (park: Park) => ReactNode) => (
    <View style={styles.row}>
      <Txt variant="label">{label}</Txt>
      {cells(draw, label)}
    </View>
  );
  const unlisted = <Txt variant="detail">{t('trips.compare.unlisted')}</Txt>;
  const codes = (group: 'activity' | 'amenity', codesOf: (park: Park) => string[]) => (park: Park) => {
    const sharing = (code: string) => parks.filter(other => codesOf(other).includes(code)).length;
    const sorted = [...codesOf(park)].sort((a, b) => sharing(b) - sharing(a) || (a < b ? -1 : 1));
    if (sorted.length === 0) return unlisted;
    return sorted.map(code => (
      <Txt key={code} variant="detail" tone={parks.length > 1 && sharing(code) === 1 ? 'accent' : 'text'}>
        {say.code(group, code)}
      </Txt>
    ));
  };

  function trailsCell(park: Park) {
    const trails = allTrails.filter(({ parkId }) => parkId === park.id);
    if (trails.length === 0) return <Txt variant="detail">{t('trips.compare.noTrails')}</Txt>;
    return (
      <>
        <Txt variant="figure">{say.distance(trails.reduce((sum, trail) => sum + trail.lengthM, 0))}</Txt>
        {DIFFICULTIES.map(level => {
          const count = trails.filter(({ difficulty }) => difficulty === level).length;
          return (
            count > 0 && (
              <Txt key={level} variant="detail" tone="text">
                {say.code('difficulty', level)}: {count}
              </Txt>
            )
          );
        })}
      </>
    );
  }

  function closuresCell(park: Park) {
    const advisories = advisoriesDuring(allAdvisories, { ...dates, parkIds: [park.id] }, zoneOf(park), nowMs);
    const closedIds = closedTrailIdsOf(advisories);
    const count = allTrails.filter(
      trail => trail.parkId === park.id && trail.segmentIds.some(id => closedIds.has(id)),
    ).length;
    const serious = advisories.filter(isSerious);
    if (serious.length === 0)
      return (
        <Txt variant="detail" tone={whole ? 'accent' : 'warning'}>
          {t(whole ? 'trips.compare.noClosures' : 'parks.pending.unknown')}
        </Txt>
      );
    return (
      <>
        {count > 0 && (
          <Txt variant="strong" tone="warning">
            {t('trips.compare.closed', { count })}
          </Txt>
        )}
        {serious.map(({ id, title, severity }) => (
          <Txt key={id} variant="detail" tone={severity === 'critical' ? 'destructiveText' : 'warning'}>
            {say.prose(title)}
          </Txt>
        ))}
      </>
    );
  }

  return (
    <ScrollView horizontal focusable style={styles.scroller} contentContainerStyle={styles.table}>
      {cells(park => (
        <>
          <Tap onPress={() => navigation.navigate('Park', { parkId: park.id })} style={styles.cell}>
            <ParkCover parkId={park.id} width={320} style={styles.cover} />
            <Txt variant="strong">{say.prose(park.name)}</Txt>
            <Txt variant="small">{parkKind(park, say)}</Txt>
          </Tap>
          <GlyphButton
            icon="close"
            floating
            label={t('trips.park.remove', { name: say.prose(park.name) })}
            onPress={() => onRemove(park)}
            style={styles.remove}
          />
        </>
      ))}
      {here ? (
        row(t('trips.compare.distance'), park => <Txt variant="figure">{say.distance(metresBetween(here, park))}</Txt>)
      ) : (
        <ActionButton
          kind="quiet"
          icon="crosshairs-gps"
          label={t('trips.compare.showDistance')}
          onPress={() => needLocation(t('trips.compare.whyLocation'))}
        />
      )}
      {row(t('trips.compare.closures'), closuresCell)}
      {row(t('trips.add.trails'), trailsCell)}
      {row(
        t('trips.compare.activities'),
        codes('activity', park => park.activities),
      )}
      {row(
        t('trips.compare.amenities'),
        codes('amenity', park => park.amenities),
      )}
      {row(t('trips.compare.fees'), park =>
        say.prose(park.fees) ? (
          <Txt variant="detail" tone="text">
            {say.prose(park.fees)}
          </Txt>
        ) : (
          unlisted
        ),
      )}
      {cells(park => (
        <ActionButton
          label={t('trips.compare.plan')}
          spoken={t('trips.compare.planAt', { name: say.prose(park.name) })}
          onPress={() => onPlan(park)}
          style={styles.plan}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.gutter },
  table: { flexDirection: 'column', paddingHorizontal: space.gutter, gap: space.gap },
  row: { gap: 6, paddingTop: space.gap, borderTopWidth: 1, borderTopColor: palette.hairline },
  cells: { flexDirection: 'row', gap: space.small },
  cell: { gap: 2 },
  cover: { height: 104, borderRadius: radius.card, marginBottom: space.tight },
  remove: { position: 'absolute', top: 2, right: 2 },
  plan: { paddingHorizontal: space.tight },
});
