// A trail in a list. Its edge tells its difficulty, or that it is closed.
import type { Difficulty } from '@guide/core/model';
import type { TrailSummary } from '@guide/core/trails';
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { palette } from '../../theme';
import { ItemCard } from '../common';
import { closureLabel, trailFacts } from './trailLabels';

const EDGES: Record<Difficulty, string> = { easy: palette.accent, moderate: palette.link, hard: palette.warning };

export function TrailCard({ trail, closedIds }: { trail: TrailSummary; closedIds: ReadonlySet<string> }) {
  const { say } = useWords();
  const navigation = useNavigation();
  const closure = closureLabel(trail, closedIds);
  return (
    <ItemCard
      title={trail.name}
      details={dotted(closure, trailFacts(trail, say))}
      icon={closure ? 'cancel' : 'hiking'}
      edge={closure ? palette.destructiveText : EDGES[trail.difficulty]}
      onPress={() => navigation.navigate('Trail', { trailId: trail.id })}
    />
  );
}
