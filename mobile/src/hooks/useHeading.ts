// Which way the phone points. The sensors run only while the screen is in view.
import { courseOf, declinationAt, easedNeedle, trueFromMagnetic } from '@guide/core/guidance';
import type { Fix } from '@guide/core/model';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { appState } from '../device/appState';
import { heading } from '../device/heading';
import { isFresh } from '../services/whereabouts';
import { useNow } from './useNow';

type Sensor = { needle: number; needsCalibration: boolean } | 'missing' | null;

function useSensor(): Sensor {
  const [sensor, setSensor] = useState<Sensor>(null);
  useFocusEffect(
    useCallback(() => {
      let stop: (() => void) | undefined;
      let needle: number | null = null;
      const watchIf = (seen: boolean) => {
        stop?.();
        needle = null;
        stop = seen
          ? heading.watch(
              ({ magneticDegrees, needsCalibration }) =>
                setSensor({ needle: (needle = easedNeedle(needle, magneticDegrees)), needsCalibration }),
              () => setSensor('missing'),
            )
          : undefined;
      };
      watchIf(appState.isForeground());
      const stopListening = appState.subscribe(watchIf);
      return () => {
        stopListening();
        watchIf(false);
      };
    }, []),
  );
  return sensor;
}

export function useHeading(fix: Fix | null) {
  const sensor = useSensor();
  const nowMs = useNow(5000);
  // It changes by a degree in some fifty kilometres, and is costly to work out.
  const [lat, lng] = fix ? [fix.lat, fix.lng].map(degrees => Math.round(degrees * 10) / 10) : [];
  const declination = useMemo(() => (lat === undefined ? null : declinationAt({ lat, lng }, Date.now())), [lat, lng]);

  const byCourse = sensor === 'missing';
  const magnetic = sensor && !byCourse ? sensor.needle : null;
  const course = byCourse && fix && isFresh(fix, nowMs) ? courseOf(fix) : null;
  return {
    byCourse,
    declination,
    needsCalibration: !!sensor && !byCourse && sensor.needsCalibration,
    /** Each is null while unknown. */
    trueDegrees: magnetic !== null && declination !== null ? trueFromMagnetic(magnetic, declination) : course,
    magneticDegrees: course !== null && declination !== null ? course - declination : magnetic,
  };
}
