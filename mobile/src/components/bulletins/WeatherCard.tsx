// A park's latest weather, with its age.
import { StyleSheet, View } from 'react-native';
import { useLoaded } from '../../hooks/useLoaded';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { isStale, refreshWeather } from '../../services/weatherReadings';
import { useAppSelector } from '../../store/appStore';
import { selectWeatherReadings } from '../../store/bulletins';
import { palette, space, type IconName } from '../../theme';
import { Glyph, Panel, Txt } from '../common';

const REFRESH_EVERY_MS = 15 * 60_000;

const CONDITION_ICONS = new Map<string, IconName>([
  ['clear', 'weather-sunny'],
  ['partly cloudy', 'weather-partly-cloudy'],
  ['cloudy', 'weather-cloudy'],
  ['fog', 'weather-fog'],
  ['rain', 'weather-rainy'],
  ['thunderstorm', 'weather-lightning-rainy'],
  ['snow', 'weather-snowy'],
  ['ice', 'snowflake-alert'],
  ['windy', 'weather-windy'],
]);

export function WeatherCard({ parkId }: { parkId: string }) {
  const { t, say } = useWords();
  const now = useNow();
  const online = useOnline();
  const reading = useAppSelector(state => selectWeatherReadings(state)[parkId]);
  const { loading, error } = useLoaded(
    () => (online ? refreshWeather(parkId) : undefined),
    [parkId, online, Math.floor(now / REFRESH_EVERY_MS)],
  );
  const cutOff = !online || !!error;
  return (
    <Panel style={styles.card}>
      <Glyph
        name={CONDITION_ICONS.get(reading?.condition.toLowerCase() ?? '') ?? 'thermometer'}
        size={reading ? 32 : 24}
        color={palette.warning}
      />
      {reading ? (
        <View style={styles.text}>
          <Txt variant="strong">{dotted(say.temperature(reading.tempC), say.code('condition', reading.condition))}</Txt>
          <Txt variant="detail">
            {dotted(t('bulletins.weather.wind', { speed: say.wind(reading.windKph) }), say.ago(reading.fetchedAt, now))}
          </Txt>
          {(cutOff || isStale(reading, now)) && (
            <Txt variant="detail" tone="warning">
              {dotted(isStale(reading, now) && t('bulletins.weather.stale'), cutOff && t('bulletins.weather.offline'))}
            </Txt>
          )}
        </View>
      ) : (
        <Txt variant="detail" style={styles.text}>
          {cutOff
            ? dotted(t('bulletins.weather.title'), t('common.needsConnection'))
            : t(loading ? 'common.loading' : 'bulletins.weather.none')}
        </Txt>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  text: { flex: 1 },
});
