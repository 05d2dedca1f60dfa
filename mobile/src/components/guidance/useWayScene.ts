// What recording and guidance draw on the map, and ask of its camera.
import { toLatLng } from '@guide/core/geo';
import { knownRuns, nextStretch } from '@guide/core/guidance';
import { useMemo } from 'react';
import type { SceneLayer } from '../map/scene';
import { routeLine, straightLine, trackLine } from '../map/sceneParts';
import { useWords } from '../../hooks/useWords';
import { AWAY_M } from '../../services/guidance/planning';
import type { PlannedWay } from '../../services/guidance/state';
import { useAppSelector, type StoreState } from '../../store/appStore';
import {
  selectParkedCar,
  selectPlannedWay,
  selectSimulatedFix,
  selectWayFrame,
  selectWayProgress,
} from '../../store/guidance';
import { selectIsRecording, selectLiveRecording, selectRecordedLines } from '../../store/recording';
import { mapInk } from '../../theme';

function routeLayer(way: PlannedWay | null): SceneLayer {
  if (!way) return { id: 'way' };
  const { walk, target } = way;
  const { name, lat, lng } = target;
  const pins = [{ id: 'goal', lat, lng, icon: 'flag-checkered' as const, color: mapInk.nature, spoken: name }];
  if (!walk) return { id: 'way', pins };
  const { line, gaps = [] } = walk;
  const lines = [
    ...knownRuns(walk).map((run, index) => routeLine(`run${index}`, run)),
    ...gaps.map(at => straightLine(`gap${at}`, toLatLng(line[at]), toLatLng(line[at + 1]))),
    straightLine('lastLeg', toLatLng(line[line.length - 1]), target),
  ];
  return { id: 'way', lines, pins };
}

/** The arrows move on in steps, so that most fixes send the map nothing but the dot. */
const ARROW_STEP_M = 50;

function selectArrowsFromM(state: StoreState): number | null {
  const { walkedM = 0, instruction } = selectWayProgress(state) ?? {};
  const pastEnd = instruction?.kind === 'arrived' || instruction?.kind === 'direct';
  return pastEnd ? null : Math.floor(walkedM / ARROW_STEP_M) * ARROW_STEP_M;
}

function selectBeeline(state: StoreState) {
  const instruction = selectWayProgress(state)?.instruction;
  if (!instruction || !('beeline' in instruction)) return null;
  return instruction.kind === 'join' && instruction.beeline.distanceM > AWAY_M ? null : instruction.beeline;
}

/** A new route is shown whole until the visitor is under way. */
function selectFollowing(state: StoreState): boolean {
  if (selectSimulatedFix(state)) return true;
  if (!selectPlannedWay(state)) return selectLiveRecording(state)?.paused === false;
  const instruction = selectWayProgress(state)?.instruction;
  return instruction?.kind === 'cue' && instruction.cue.turn !== 'start';
}

export function useWayScene() {
  const { t } = useWords();
  const way = useAppSelector(selectPlannedWay);
  const beeline = useAppSelector(selectBeeline);
  const recorded = useAppSelector(selectRecordedLines);
  const car = useAppSelector(selectParkedCar);

  // On the way out the track covers the part already walked. On the way back it must not hide the route.
  const retracing = way?.goal.homeward === true;
  const route = useMemo(() => routeLayer(way), [way]);
  const track = useMemo(
    () => ({ id: 'recording', lines: recorded.map((path, index) => trackLine(`part${index}`, path)) }),
    [recorded],
  );
  const arrowsFromM = useAppSelector(selectArrowsFromM);
  const ahead = useMemo((): SceneLayer => {
    // A gap must stay a dotted line.
    const path = way?.walk && !way.walk.gaps?.length && arrowsFromM !== null && nextStretch(way.walk, arrowsFromM);
    return { id: 'ahead', lines: path ? [{ ...routeLine('ahead', path), width: 10, arrows: true }] : [] };
  }, [way, arrowsFromM]);
  const pointer = useMemo(
    () => ({ id: 'beeline', lines: beeline ? [straightLine('beeline', beeline.from, beeline.to)] : [] }),
    [beeline],
  );
  const carLayer = useMemo(
    (): SceneLayer => ({
      id: 'car',
      pins: car
        ? [{ id: 'car', lat: car.lat, lng: car.lng, icon: 'car', color: mapInk.service, spoken: t('guidance.car.pin') }]
        : [],
    }),
    [car, t],
  );
  return {
    layers: useMemo(
      (): SceneLayer[] => [...(retracing ? [track, route] : [route, track]), ahead, pointer, carLayer],
      [retracing, track, route, ahead, pointer, carLayer],
    ),
    active: useAppSelector(selectIsRecording) || way !== null,
    following: useAppSelector(selectFollowing),
    simulatedFix: useAppSelector(selectSimulatedFix),
    frame: useAppSelector(selectWayFrame),
  };
}
