// The members' last positions, each labelled with its age.
import { bboxOf, padBbox, toPosition } from '@guide/core/geo';
import type { LatLng, LocationShare } from '@guide/core/model';
import { MINUTE_MS } from '@guide/core/time';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { mapInk, radius, space } from '../../theme';
import { GlyphButton } from '../common';
import type { SceneCamera } from '../map/scene';
import { SceneMap } from '../map/SceneMap';

const MARGIN_M = 250;
/** Someone who has been silent this long may be far from their pin. */
export const isStale = ({ updatedAt }: LocationShare, nowMs: number) => nowMs - Date.parse(updatedAt) > 5 * MINUTE_MS;

interface FriendsMapProps {
  /** At least one. */
  positions: LocationShare[];
  own: LatLng | null;
  nowMs: number;
  onPick(position: LocationShare): void;
}

export function FriendsMap({ positions, own, nowMs, onPick }: FriendsMapProps) {
  const { t, say } = useWords();
  const layers = useMemo(() => {
    const pins = positions.map(position => {
      const { userId: id, lat, lng, displayName, updatedAt } = position;
      const label = dotted(displayName, say.ago(updatedAt, nowMs));
      const color = isStale(position, nowMs) ? mapInk.camp : mapInk.service;
      return { id, lat, lng, color, text: [...displayName][0].toUpperCase(), label, spoken: label };
    });
    return [{ id: 'friends', pins }];
  }, [positions, say, nowMs]);

  // The view moves when someone appears or leaves, and not with each step, so that it can be looked around.
  const shown = `${positions.map(({ userId }) => userId).sort()} ${!own}`;
  function frameAll(): { shown: string; camera: SceneCamera } {
    const box = bboxOf([...positions, ...(own ? [own] : [])].map(place => toPosition(place)));
    return { shown, camera: box ? { bbox: padBbox(box, MARGIN_M) } : { center: positions[0] } };
  }
  const [frame, setFrame] = useState(frameAll);
  if (frame.shown !== shown) setFrame(frameAll());

  return (
    <View style={styles.frame}>
      <SceneMap
        layers={layers}
        camera={frame.camera}
        insets={INSETS}
        label={t('friends.map.label')}
        parkDetail="lines"
        showDot
        onPinPress={pinId => positions.filter(({ userId }) => userId === pinId).forEach(onPick)}
      />
      <View style={styles.tool}>
        <GlyphButton
          floating
          icon="fit-to-screen"
          label={t('friends.map.frame')}
          onPress={() => setFrame(frameAll())}
        />
      </View>
    </View>
  );
}

/** Room for a label at either side. */
const INSETS = { left: 56, right: 56 };

const styles = StyleSheet.create({
  frame: { height: 280, borderRadius: radius.card, overflow: 'hidden' },
  tool: { position: 'absolute', top: space.small, right: space.small },
});
