// The whole route: its profile and steps, and the ways to change it.
import { toLatLng } from '@guide/core/geo';
import { profileOf } from '@guide/core/trails';
import { useMemo } from 'react';
import { backgroundLocation } from '../../device/backgroundLocation';
import { links } from '../../device/links';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import type { PlannedWay } from '../../services/guidance/state';
import { planAgain, startPreview, turnWalkRound } from '../../services/guide';
import { ActionButton, ButtonRow, Choice, Group, HeightChart, ItemRow, Panel, Sheet, Txt } from '../common';
import { RecordButton } from '../recording/RecordButton';
import { blazeOf, cueTitle, sentenceCase, TURN_ICONS } from './stepWords';
import { useOpenCompass } from './useOpenCompass';

const STEPS_LISTED = 80;

export function RouteSheet({ way, away, onClose }: { way: PlannedWay; away: boolean; onClose(): void }) {
  const { t, say } = useWords();
  const openCompass = useOpenCompass();
  const { goal, walk, target, byBike, startName } = way;
  const profile = useMemo(() => profileOf(walk?.line ?? []), [walk]);
  const closeAnd = (action: () => unknown) => () => {
    onClose();
    return action();
  };
  const travelOptions = [
    { value: false, label: t('guidance.travel.foot') },
    { value: true, label: t('guidance.travel.bike') },
  ];
  const drive = () => links.openDirections(walk ? toLatLng(walk.line[0]) : target, startName ?? target.name);

  return (
    <Sheet visible title={sentenceCase(target.name)} onClose={onClose}>
      {goal.kind === 'place' && (
        <Choice label={t('guidance.travel.label')} options={travelOptions} value={byBike} onChange={planAgain} />
      )}
      <HeightChart samples={profile} />
      <ButtonRow>
        {walk && (
          <ActionButton
            kind="outline"
            icon="play"
            label={t('guidance.preview.start')}
            onPress={closeAnd(startPreview)}
          />
        )}
        {goal.kind === 'walk' && (
          <ActionButton
            kind="outline"
            icon="swap-vertical"
            label={t('guidance.reverse')}
            onPress={closeAnd(turnWalkRound)}
          />
        )}
        <ActionButton
          kind="outline"
          icon="compass"
          label={t('guidance.compass.title')}
          onPress={closeAnd(() => openCompass(target))}
        />
        {away && <ActionButton kind="outline" icon="car" label={t('guidance.drive')} onPress={drive} />}
        {goal.homeward && <RecordButton kind="outline" />}
      </ButtonRow>
      {walk && (
        <Txt variant="detail">
          {t(backgroundLocation.unavailable() ? 'guidance.screenHint' : 'guidance.pocketHint')}
        </Txt>
      )}
      {walk && (
        <Group title={t('guidance.steps')}>
          <Panel>
            {walk.cues.slice(0, STEPS_LISTED).map((cue, index) => (
              <ItemRow
                key={index}
                icon={TURN_ICONS[cue.turn]}
                title={cueTitle(cue, way, say)}
                details={dotted(index > 0 && say.distance(cue.atM), blazeOf(cue, say))}
              />
            ))}
          </Panel>
        </Group>
      )}
    </Sheet>
  );
}
