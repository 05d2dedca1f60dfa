// Shown when results should come nearest first and there is nowhere to measure from.
import type { DestinationSearch } from '../../hooks/useDestinationSearch';
import { useLocationStatus } from '../../hooks/useFix';
import { useWords } from '../../hooks/useWords';
import { canLocate } from '../../services/whereabouts';
import { palette } from '../../theme';
import { ActionButton, ButtonRow, Panel, Txt } from '../common';

export function OriginPrompt({ search }: { search: DestinationSearch }) {
  const { t } = useWords();
  const status = useLocationStatus();
  return (
    <Panel edge={palette.link}>
      <Txt role="status">{t(canLocate(status) ? 'search.origin.waiting' : 'search.origin.needed')}</Txt>
      <ButtonRow>
        {status === 'askable' && (
          <ActionButton label={t('search.origin.useMine')} icon="crosshairs-gps" onPress={search.locate} />
        )}
        <ActionButton
          kind="outline"
          label={t('search.origin.pick')}
          icon="map-marker"
          onPress={() => search.change({ picking: true })}
        />
      </ButtonRow>
    </Panel>
  );
}
