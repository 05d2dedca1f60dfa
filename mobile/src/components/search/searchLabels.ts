// Words for what search works with: filters, understood phrases, counts, and why a place matched.
import {
  facetOf,
  LONG_TRAIL_M,
  SHORT_TRAIL_M,
  valueOfTag,
  type Destination,
  type Reason,
  type Tag,
  type Wish,
} from '@guide/core/search';
import { t } from '../../i18n';
import { dotted, type Wording } from '../../i18n/wording';

function lengthLabel(minM: number, maxM: number, say: Wording): string {
  const round = (metres: number) => say.distance(metres).replace('.0 ', ' ');
  if (minM === 0) return t('search.wish.under', { length: round(maxM) });
  if (maxM === Infinity) return t('search.wish.over', { length: round(minM) });
  return t('search.wish.between', { low: round(minM), high: round(maxM) });
}

export function tagLabel(tag: Tag, say: Wording): string {
  const facet = facetOf(tag);
  const value = valueOfTag(tag);
  switch (facet) {
    case 'town':
      return value;
    case 'site':
      return say.code('facility', value);
    case 'shape':
      return t('search.wish.loop');
    case 'kind':
      return t(value === 'trail' ? 'search.filters.trails' : 'search.parks');
    case 'length':
      if (value === 'medium') return lengthLabel(SHORT_TRAIL_M, LONG_TRAIL_M, say);
      return value === 'short' ? lengthLabel(0, SHORT_TRAIL_M, say) : lengthLabel(LONG_TRAIL_M, Infinity, say);
    default:
      return say.code(facet, value);
  }
}

export function wishLabel(wish: Wish, say: Wording): string {
  switch (wish.kind) {
    case 'tag':
      return tagLabel(wish.tag, say);
    case 'without':
      return t('search.wish.without', { name: tagLabel(wish.tag, say) });
    case 'nearTown':
      return t('search.wish.near', { name: valueOfTag(wish.tag) });
    case 'length':
      return lengthLabel(wish.minM, wish.maxM, say);
    case 'nearMe':
      return wish.radiusM ? t('search.wish.within', { length: say.distance(wish.radiusM) }) : t('search.nearMe');
  }
}

export function reasonsLabel(reasons: Reason[], say: Wording): string {
  const labels = reasons.map(reason => {
    if (reason.kind === 'wish') return wishLabel(reason.wish, say);
    return reason.kind === 'mention' ? t('search.why.mention', { word: reason.word }) : t(`search.why.${reason.kind}`);
  });
  return dotted(...new Set(labels));
}

/** "4 of 66 parks · 2 trails", or with no `total` "4 parks · 2 trails". */
export function countLabel(destinations: readonly Destination[], total?: number): string {
  const counts = { park: 0, trail: 0, site: 0 };
  for (const { kind } of destinations) counts[kind]++;
  const count = counts.park;
  const parks =
    total === undefined || total <= Math.max(1, count)
      ? t('search.parkCount', { count })
      : t('search.parksOf', { count, total });
  return dotted(
    (count > 0 || destinations.length === 0) && parks,
    counts.trail > 0 && t('search.trailCount', { count: counts.trail }),
    counts.site > 0 && t('search.siteCount', { count: counts.site }),
  );
}
