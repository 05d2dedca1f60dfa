// Strings and formatting in the visitor's language and units.
import type { TFunction } from 'i18next';
import { createContext, use, useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Wording } from '../i18n/wording';
import { useAppSelector } from '../store/appStore';
import { selectWording } from '../store/phoneSelectors';

const Words = createContext<{ t: TFunction; say: Wording } | null>(null);

/** One subscription for the whole app. A change redraws every screen, so it waits behind the tap that made it. */
export function WordsProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const say = useAppSelector(selectWording);
  return <Words value={useDeferredValue(useMemo(() => ({ t, say }), [t, say]))}>{children}</Words>;
}

export function useWords() {
  const words = use(Words);
  if (!words) throw new Error('useWords needs a WordsProvider above it.');
  return words;
}
