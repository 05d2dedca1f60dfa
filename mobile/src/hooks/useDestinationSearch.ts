// One search in progress: what was typed and chosen, and what it finds.
import type { LatLng } from '@guide/core/model';
import { searchPlaces, type SearchRequest, type Tag } from '@guide/core/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { requestLocation } from '../services/whereabouts';
import { useAppSelector } from '../store/appStore';
import { selectSearchIndex } from '../store/search';
import { useNearbyOrigin } from './useNearbyOrigin';

export interface SearchForm {
  text: string;
  tags: Tag[];
  nearMe: boolean;
  /** Stands in for the visitor's position. */
  point: LatLng | null;
  /** The next tap on the map sets `point`. */
  picking: boolean;
}

const BLANK: SearchForm = { text: '', tags: [], nearMe: false, point: null, picking: false };

export function useDestinationSearch() {
  const index = useAppSelector(selectSearchIndex);
  const [form, setForm] = useState(BLANK);
  const here = useNearbyOrigin();
  const { tags, nearMe, point } = form;
  // The box shows each letter at once, and the list follows when there is time.
  const text = useDeferredValue(form.text);
  const request = useMemo(
    (): SearchRequest => ({ text, tags, nearMe, origin: point ?? here }),
    [text, tags, nearMe, point, here],
  );
  const outcome = useMemo(() => index && searchPlaces(index, request), [index, request]);

  const actions = useMemo(() => {
    const change = (changes: Partial<SearchForm>) => setForm(current => ({ ...current, ...changes }));
    return {
      change,
      /** Starts again, with nothing but `fields`. */
      reset: (fields?: Partial<SearchForm>) => setForm({ ...BLANK, ...fields }),
      toggleTag: (tag: Tag) =>
        setForm(current => ({
          ...current,
          tags: current.tags.includes(tag) ? current.tags.filter(other => other !== tag) : [...current.tags, tag],
        })),
      /** Asks for the position, and failing that for a point on the map. */
      locate: async () => change({ point: null, picking: !(await requestLocation()) }),
    };
  }, []);

  return { index, form, request, outcome, ...actions };
}

export type DestinationSearch = ReturnType<typeof useDestinationSearch>;
