// The live part of the compass: ring, heading, target and the choice of north.
import { turnBetween } from '@guide/core/geo';
import { beelineBetween, wholeDegrees } from '@guide/core/guidance';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveFix, useLocationStatus } from '../../hooks/useFix';
import { useHeading } from '../../hooks/useHeading';
import { useWords } from '../../hooks/useWords';
import type { WayTarget } from '../../services/guidance/state';
import { canLocate, isFresh, needLocation } from '../../services/whereabouts';
import { useAppSelector } from '../../store/appStore';
import { compassNorth, selectCompassNorth } from '../../store/guidance';
import { Choice, Notice, Txt } from '../common';
import { CompassRing } from './CompassRing';
import { CompassTarget } from './CompassTarget';

export function CompassView({
  target,
  onClear,
  children,
}: {
  target: WayTarget | null;
  onClear(): void;
  children: ReactNode;
}) {
  const { t, say } = useWords();
  const fix = useLiveFix();
  const allowed = canLocate(useLocationStatus());
  const chosenNorth = useAppSelector(selectCompassNorth);
  const { trueDegrees, magneticDegrees, declination, byCourse, needsCalibration } = useHeading(fix);

  const north = declination === null ? 'magnetic' : chosenNorth;
  const heading = north === 'true' ? trueDegrees : magneticDegrees;
  const beeline = fix && target && beelineBetween(fix, target);
  const sight = beeline && {
    distanceM: beeline.distanceM,
    bearing: beeline.bearing - (north === 'true' ? 0 : (declination ?? 0)),
    turn: trueDegrees === null ? null : turnBetween(trueDegrees, beeline.bearing),
  };
  const fixMs = fix?.t;
  const caution = fixMs !== undefined && !isFresh(fix) ? t('guidance.step.old', { ago: say.ago(fixMs) }) : undefined;
  const reading =
    heading === null ? t('guidance.compass.noHeading') : `${wholeDegrees(heading)}° ${say.direction(heading)}`;
  const allow = { label: t('map.location.allow'), onPress: () => needLocation(t('guidance.compass.noDeclination')) };
  return (
    <>
      {needsCalibration && <Notice tone="warning" icon="infinity" text={t('guidance.compass.calibrate')} />}
      <CompassRing heading={heading} bearing={sight?.bearing ?? null}>
        <View accessible role="group" aria-label={`${reading}, ${t(`guidance.compass.${north}`)}`}>
          <Txt
            variant="figure"
            centred
            maxFontSizeMultiplier={1}
            style={heading === null ? styles.none : styles.reading}
          >
            {reading}
          </Txt>
          <Txt variant="detail" centred maxFontSizeMultiplier={1.2} style={styles.north}>
            {t(`guidance.compass.${north}`)}
          </Txt>
        </View>
      </CompassRing>
      {byCourse && <Notice text={t('guidance.compass.byCourse')} />}
      {target && <CompassTarget name={target.name} sight={sight} caution={caution} onClear={onClear} />}
      {children}
      {declination === null ? (
        <Notice text={t('guidance.compass.noDeclination')} action={allowed ? undefined : allow} />
      ) : (
        <>
          <Choice
            label={t('guidance.compass.north')}
            options={(['true', 'magnetic'] as const).map(value => ({ value, label: t(`guidance.compass.${value}`) }))}
            value={north}
            onChange={compassNorth.set}
          />
          <Txt variant="detail" centred>
            {t(declination < 0 ? 'guidance.compass.declinationWest' : 'guidance.compass.declinationEast', {
              degrees: Math.round(Math.abs(declination)),
            })}
          </Txt>
        </>
      )}
    </>
  );
}

// The ring does not grow with the text, so what lies inside it has a fixed size, and a large one.
const styles = StyleSheet.create({
  reading: { fontSize: 34, lineHeight: 42 },
  none: { fontSize: 18, lineHeight: 24 },
  north: { fontSize: 15, lineHeight: 20 },
});
