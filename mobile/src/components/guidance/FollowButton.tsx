// Starts guidance along a trail, a planned route or a track.
import { cuesAtBends, type Walk } from '@guide/core/guidance';
import { useWords } from '../../hooks/useWords';
import { ActionButton, type ActionButtonProps } from '../common';
import { useGuideTo } from './useGuideTo';

interface FollowButtonProps {
  /** Give `segmentIds` for a walk on the park's trails, so that closures are noticed. */
  walk: Partial<Walk> & Pick<Walk, 'line'> & { name: string };
  kind?: ActionButtonProps['kind'];
}

export function FollowButton({ walk: { name, line, cues, gaps, segmentIds }, kind }: FollowButtonProps) {
  const { t } = useWords();
  const guideTo = useGuideTo();
  if (line.length < 2) return null;
  return (
    <ActionButton
      kind={kind}
      icon="map-marker-path"
      label={t('guidance.follow')}
      spoken={t('guidance.followNamed', { name })}
      onPress={() => guideTo({ kind: 'walk', name, walk: { line, gaps, segmentIds, cues: cues ?? cuesAtBends(line) } })}
    />
  );
}
