// Says why the map cannot show the visitor's exact position, and how to mend it.
import { useLocationStatus } from '../../hooks/useFix';
import { useWords } from '../../hooks/useWords';
import { openLocationSettings, requestLocation } from '../../services/whereabouts';
import { Notice } from '../common';

export function LocationBanner() {
  const { t } = useWords();
  const status = useLocationStatus();
  if (status === 'ok') return null;
  if (status === 'askable') {
    return (
      <Notice
        floating
        icon="crosshairs-gps"
        text={t('map.location.askBanner')}
        action={{ label: t('map.location.allow'), onPress: requestLocation }}
      />
    );
  }
  return (
    <Notice
      floating
      tone="warning"
      icon="crosshairs-off"
      text={t(`map.location.${status}Banner`)}
      action={{ label: t('common.openSettings'), onPress: openLocationSettings }}
    />
  );
}
