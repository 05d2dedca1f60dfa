// The choice of language and of units.
import { useWords } from '../../hooks/useWords';
import { chosenLanguage, chosenUnits } from '../../services/settings';
import { useAppSelector } from '../../store/appStore';
import { selectChosenLanguage, selectChosenUnits } from '../../store/settingsSelectors';
import { Choice, Group } from '../common';

/** Each in its own language, so that it can be found from the other. */
const LANGUAGE_NAMES = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;
const UNITS = ['imperial', 'metric'] as const;

export function WordingChoices() {
  const { t } = useWords();
  const language = useAppSelector(selectChosenLanguage);
  const units = useAppSelector(selectChosenUnits);
  const automatic = { value: null, label: t('more.automatic') };
  return (
    <>
      <Group title={t('more.language')}>
        <Choice
          label={t('more.language')}
          options={[automatic, ...LANGUAGE_NAMES]}
          value={language}
          onChange={chosenLanguage.set}
        />
      </Group>
      <Group title={t('more.units')}>
        <Choice
          label={t('more.units')}
          options={[automatic, ...UNITS.map(value => ({ value, label: t(`more.${value}`) }))]}
          value={units}
          onChange={chosenUnits.set}
        />
      </Group>
    </>
  );
}
