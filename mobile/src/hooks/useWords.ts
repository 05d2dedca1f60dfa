// Strings and formatting in the visitor's language and units.
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/appStore';
import { selectWording } from '../store/phoneSelectors';

export function useWords() {
  return { t: useTranslation().t, say: useAppSelector(selectWording) };
}
