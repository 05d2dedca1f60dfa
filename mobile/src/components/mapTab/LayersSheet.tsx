// Which layers show, on which map, and what they mean.
import { config } from '../../config/config';
import { useWords } from '../../hooks/useWords';
import { chooseOnMap } from '../../services/mapOptions';
import { useAppSelector } from '../../store/appStore';
import { selectMapChoices } from '../../store/mapSelectors';
import { ActionButton, CheckRow, Choice, Group, Panel, Sheet, Txt } from '../common';
import { Legend } from './Legend';

const LAYERS = ['trails', 'facilities', 'campgrounds', 'waypoints'] as const;
const GROUNDS = ['auto', 'terrain', 'base'] as const;

export function LayersSheet({ onList, ...sheet }: { visible: boolean; onClose(): void; onList(): void }) {
  const { t } = useWords();
  const choices = useAppSelector(selectMapChoices);
  return (
    <Sheet {...sheet} title={t('map.layers.title')}>
      <Txt variant="detail">{t('map.layers.hint')}</Txt>
      {config.hasGoogleMapsKey && (
        <Choice
          label={t('map.layers.ground')}
          options={GROUNDS.map(value => ({ value, label: t(`map.layers.${value}`) }))}
          value={choices.ground}
          onChange={ground => chooseOnMap({ ground })}
        />
      )}
      <Panel style={{ gap: 0, paddingVertical: 4 }}>
        {LAYERS.map(layer => (
          <CheckRow
            key={layer}
            asSwitch
            label={t(`map.layers.${layer}`)}
            checked={choices[layer]}
            onChange={on => chooseOnMap({ [layer]: on })}
          />
        ))}
      </Panel>
      <ActionButton kind="outline" icon="format-list-bulleted" label={t('map.layers.list')} onPress={onList} />
      <Group title={t('map.legend.title')}>
        <Legend />
      </Group>
    </Sheet>
  );
}
