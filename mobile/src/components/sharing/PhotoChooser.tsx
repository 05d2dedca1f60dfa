// A sheet for ticking photos in or out, and setting who may see each one's place.
import type { Waypoint } from '@guide/core/model';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { pickIdsOf } from '../../services/sharing/subjects';
import { palette, radius, space, WAYPOINT_ICONS } from '../../theme';
import { ActionButton, Glyph, Panel, Sheet, Tap, Txt } from '../common';
import { PrivacyChoice } from './PrivacyChoice';
import { WaypointImage } from '../waypoint/WaypointImage';

interface PhotoChooserProps {
  visible: boolean;
  waypoints: readonly Waypoint[];
  leftOutIds: string[];
  onToggle(id: string): unknown;
  onClose(): void;
}

export function PhotoChooser({ waypoints, leftOutIds, onToggle, ...sheet }: PhotoChooserProps) {
  const { t } = useWords();

  function tickBox(waypoint: Waypoint, id: string, index: number) {
    const on = !leftOutIds.includes(id);
    const words = { title: waypoint.title, number: index + 1 };
    return (
      <Tap
        key={id}
        role="checkbox"
        aria-checked={on}
        aria-label={t(waypoint.photos.length > 1 ? 'sharing.photos.includeNumbered' : 'sharing.photos.include', words)}
        onPress={() => onToggle(id)}
        style={[styles.photo, on && styles.on]}
      >
        {id === waypoint.id ? (
          <Glyph name={WAYPOINT_ICONS[waypoint.type]} size={28} color={palette.secondary} />
        ) : (
          <WaypointImage
            waypointId={waypoint.id}
            photoId={id}
            aria-hidden
            style={[StyleSheet.absoluteFill, !on && styles.off]}
          />
        )}
        <View style={styles.tick}>
          <Glyph name={on ? 'checkbox-marked' : 'checkbox-blank-outline'} color={on ? palette.accent : palette.text} />
        </View>
      </Tap>
    );
  }

  return (
    <Sheet
      {...sheet}
      title={t('sharing.photos.choose')}
      footer={<ActionButton label={t('common.done')} onPress={sheet.onClose} />}
    >
      {sheet.visible &&
        waypoints.map(waypoint => (
          <Panel key={waypoint.id}>
            <View style={styles.row}>
              {pickIdsOf(waypoint).map((id, index) => tickBox(waypoint, id, index))}
              <Txt variant="strong" style={styles.title}>
                {waypoint.title}
              </Txt>
            </View>
            <PrivacyChoice waypoint={waypoint} bare />
          </Panel>
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  photo: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  on: { borderColor: palette.accent },
  off: { opacity: 0.35 },
  tick: { position: 'absolute', top: 0, right: 0, borderBottomLeftRadius: 6, backgroundColor: palette.page },
});
