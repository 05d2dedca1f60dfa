// The chips that narrow the visitor's waypoints by type, park and date.
import { WAYPOINT_KINDS, type Waypoint } from '@guide/core/model';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords';
import type { Wording } from '../../i18n/wording';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/appStore';
import { selectParks } from '../../store/catalogSelectors';
import { selectSieve, sieveChanged, type Sieve } from '../../store/waypoints';
import { Pill, PillRow, Sheet } from '../common';

type Filter = 'type' | 'park' | 'date';

interface FilterOption {
  label: string;
  change: Partial<Sieve>;
}

const span = (label: string, from: Date, to: Date): FilterOption => ({
  label,
  change: { period: label, between: [from.toISOString(), to.toISOString()] },
});

/** Today, this week, and each month that has a waypoint, by the phone's calendar. */
function periodsOf(waypoints: readonly Waypoint[], say: Wording): FilterOption[] {
  const now = new Date();
  const midnight = (days: number) => new Date(now.getFullYear(), now.getMonth(), now.getDate() + days);
  const months = new Set(
    waypoints
      .flatMap(({ createdAt, undated }) => (undated ? [] : new Date(createdAt)))
      .map(date => date.getFullYear() * 12 + date.getMonth()),
  );
  const firstOf = (month: number) => new Date(Math.floor(month / 12), month % 12);
  return [
    span(t('waypoints.browse.today'), midnight(0), midnight(1)),
    span(t('waypoints.browse.week'), midnight(-6), midnight(1)),
    ...[...months].map(month => span(say.month(firstOf(month).getTime()), firstOf(month), firstOf(month + 1))),
  ];
}

export function WaypointFilters({ waypoints }: { waypoints: readonly Waypoint[] }) {
  const { say } = useWords();
  const dispatch = useAppDispatch();
  const sieve = useAppSelector(selectSieve);
  const parks = useAppSelector(selectParks);
  const [open, setOpen] = useState<Filter>();
  const park = parks.find(({ id }) => id === sieve.parkId);
  const chosen = {
    type: sieve.type && say.code('waypoint', sieve.type),
    park: park && say.parkName(park),
    date: sieve.period,
  };

  function optionsOf(filter: Filter): FilterOption[] {
    const all = (change: Partial<Sieve>) => ({ label: t('common.all'), change });
    if (filter === 'date') return [all({ period: undefined, between: undefined }), ...periodsOf(waypoints, say)];
    if (filter === 'type')
      return [
        all({ type: undefined }),
        ...WAYPOINT_KINDS.map(type => ({ label: say.code('waypoint', type), change: { type } })),
      ];
    const visited = new Set(waypoints.map(({ parkId }) => parkId));
    return [
      all({ parkId: undefined }),
      ...parks
        .filter(({ id }) => visited.has(id))
        .map(one => ({ label: say.parkName(one), change: { parkId: one.id } })),
    ];
  }

  return (
    <>
      <PillRow scrolls>
        {(['type', 'park', 'date'] as const).map(filter => (
          <Pill
            key={filter}
            on={!!chosen[filter]}
            label={chosen[filter] ?? t(`waypoints.browse.${filter}`)}
            trailingIcon="menu-down"
            onPress={() => setOpen(filter)}
          />
        ))}
      </PillRow>
      {open && (
        <Sheet visible title={t(`waypoints.browse.${open}`)} onClose={() => setOpen(undefined)}>
          <PillRow>
            {optionsOf(open).map(({ label, change }) => (
              <Pill
                key={label}
                label={label}
                on={label === (chosen[open] ?? t('common.all'))}
                onPress={() => {
                  dispatch(sieveChanged(change));
                  setOpen(undefined);
                }}
              />
            ))}
          </PillRow>
        </Sheet>
      )}
    </>
  );
}
