// Keeps the search index in step with the content, building it between frames.
import { indexInSteps, type PlaceIndex, type SearchSources } from '@guide/core/search';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { catalog, guideInfo } from './catalog';
import { inSlices } from './inSlices';
import { breathe, oneAtATime } from './inTurn';
import { observable } from './observable';
import { attempt } from './prompts';

/** Null until first built. An older index serves while the next is made. */
export const searchIndex = observable<PlaceIndex | null>(null);

const inTurn = oneAtATime();
let indexed: SearchSources | undefined;

async function rebuildIfChanged() {
  await breathe();
  const { parks, trails, facilities } = catalog.get();
  const { state, towns } = guideInfo.get();
  const same = parks === indexed?.parks && trails === indexed.trails && facilities === indexed.facilities;
  if (same && isEqual(towns, indexed?.towns)) return;
  indexed = { parks, trails, facilities, state, towns };
  searchIndex.set(await inSlices(indexInSteps(indexed)));
}

export function keepSearchIndexed(): void {
  const refresh = () => void attempt(() => inTurn(rebuildIfChanged));
  catalog.subscribe(refresh);
  guideInfo.subscribe(refresh);
  refresh();
}
