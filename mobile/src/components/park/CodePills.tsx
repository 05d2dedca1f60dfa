// A park's activities or amenities, each with its icon.
import type { ACTIVITY_CODES, AMENITY_CODES } from '@guide/core/model';
import { useWords } from '../../hooks/useWords';
import type { IconName } from '../../theme';
import { Group, Pill, PillRow } from '../common';

const ICONS = new Map<string, IconName>(
  Object.entries({
    hiking: 'hiking',
    camping: 'tent',
    swimming: 'swim',
    fishing: 'fish',
    paddling: 'kayaking',
    boating: 'sail-boat',
    biking: 'bike',
    'horseback riding': 'horse-variant',
    picnicking: 'table-picnic',
    birding: 'bird',
    hunting: 'bow-arrow',
    climbing: 'carabiner',
    skiing: 'ski-cross-country',
    stargazing: 'telescope',
    history: 'pillar',
    'off-roading': 'atv',
    restrooms: 'human-male-female',
    'drinking water': 'water',
    showers: 'shower-head',
    'electric hookups': 'power-plug',
    'dump station': 'rv-truck',
    'pets allowed': 'dog-side',
    cabins: 'home-variant',
    playground: 'slide',
    'visitor center': 'information-outline',
    'boat ramp': 'sail-boat',
    'boat rental': 'rowing',
    'camp store': 'store',
    'picnic shelters': 'home-roof',
    'wheelchair access': 'wheelchair-accessibility',
  } satisfies Record<(typeof ACTIVITY_CODES | typeof AMENITY_CODES)[number], IconName>),
);

export function CodePills({ title, group, codes }: { title: string; group: 'activity' | 'amenity'; codes: string[] }) {
  const { say } = useWords();
  if (codes.length === 0) return null;
  return (
    <Group title={title}>
      <PillRow>
        {codes.map(code => (
          <Pill key={code} label={say.code(group, code)} icon={ICONS.get(code.toLowerCase())} />
        ))}
      </PillRow>
    </Group>
  );
}
