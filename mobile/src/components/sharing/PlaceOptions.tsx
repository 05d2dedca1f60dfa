// The choices that decide how much a track's or a visit's share says about places.
import { privacyOf } from '@guide/core/model';
import { PRIVATE_END_M, privacyWithin, type Disclosure } from '@guide/core/visit';
import { xor } from 'es-toolkit/array/xor';
import { useWords } from '../../hooks/useWords';
import type { DraftChoices } from '../../services/sharing/draft';
import { pickIdsOf, withoutLeftOut, type Subject } from '../../services/sharing/subjects';
import { CheckRow, Group, ItemCard, Txt, useSheet } from '../common';
import { PhotoChooser } from './PhotoChooser';
import { PrivacyOptions } from './PrivacyChoice';

interface PlaceOptionsProps {
  subject: Subject;
  /** From the latest draft. */
  shown: Disclosure | undefined;
  choices: DraftChoices;
  onChange(change: Partial<DraftChoices>): void;
}

export function PlaceOptions({ subject, shown, choices, onChange }: PlaceOptionsProps) {
  const { t, say } = useWords();
  const chooser = useSheet();
  const { limit, leftOutIds, trimEnds } = choices;
  const included = withoutLeftOut(subject.waypoints, leftOutIds);
  const pinned = included.filter(waypoint => privacyWithin(waypoint, limit) === 'exact').length;
  const privateLeftOut = subject.waypoints.some(
    waypoint => privacyOf(waypoint) !== 'exact' && !included.some(({ id }) => id === waypoint.id),
  );

  function explanation() {
    if (limit === 'hidden') return t('sharing.place.hidden');
    if (pinned > 0 && pinned === included.length) return t('sharing.place.allPinned');
    const pins = pinned
      ? t('sharing.place.somePinned', { pinned, total: included.length })
      : t('sharing.place.nonePinned');
    return shown?.timesWithheld && !shown.detoursWithheld ? `${pins} ${t('sharing.place.routeStillShows')}` : pins;
  }

  const trimState = !trimEnds ? 'off' : shown?.tracks.length ? 'on' : 'nothingLeft';
  return (
    <>
      {shown?.hasPrivateEnds && (
        <CheckRow
          label={t('sharing.trim.label')}
          details={t(`sharing.trim.${trimState}`, { distance: say.distance(PRIVATE_END_M) })}
          checked={trimEnds}
          onChange={on => onChange({ trimEnds: on })}
        />
      )}
      {shown?.detoursWithheld && <Txt variant="detail">{t('sharing.place.detourLeftOut')}</Txt>}
      {subject.waypoints.length > 0 && (
        <Group title={t('sharing.place.photos')}>
          <PrivacyOptions
            label={t('sharing.place.photos')}
            value={limit}
            onChange={chosen => onChange({ limit: chosen })}
          />
          <Txt variant="detail">{explanation()}</Txt>
          <ItemCard
            icon="image-multiple-outline"
            title={t('sharing.photos.choose')}
            details={t('sharing.photos.chosen', {
              chosen: included.flatMap(pickIdsOf).length,
              total: subject.waypoints.flatMap(pickIdsOf).length,
            })}
            highlight={privateLeftOut ? t('sharing.photos.privateLeftOut') : undefined}
            onPress={chooser.open}
          />
          <PhotoChooser
            {...chooser.props}
            waypoints={subject.waypoints}
            leftOutIds={leftOutIds}
            onToggle={id => onChange({ leftOutIds: xor(leftOutIds, [id]) })}
          />
        </Group>
      )}
    </>
  );
}
