// Figures as text. Both languages use a decimal point, as Spanish does in the United States.
import { METRES_PER_FOOT, METRES_PER_MILE } from '@guide/core/geo';

export type Units = 'metric' | 'imperial';

const grouped = (value: number) => String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
const brief = (value: number) => (value < 19.95 ? value.toFixed(1) : grouped(value));
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** A running time: 14:08 or 1:14:08. */
function stopwatch(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const minutes = Math.floor(whole / 60);
  return `${minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`}:${twoDigits(whole % 60)}`;
}

/** A rough length of time: 45 min or 1 h 20. */
function duration(seconds: number): string {
  const minutes = Math.max(seconds > 0 ? 1 : 0, Math.round(seconds / 60));
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${twoDigits(minutes % 60)}` : ''}`;
}

function bytes(count: number): string {
  if (count < 999_500) return `${Math.ceil(count / 1000)} KB`;
  return count < 999_500_000 ? `${brief(count / 1e6)} MB` : `${brief(count / 1e9)} GB`;
}

export function measuresIn(units: Units) {
  const metric = units === 'metric';
  const longUnitM = metric ? 1000 : METRES_PER_MILE;
  const longUnit = metric ? 'km' : 'mi';
  const speedUnit = metric ? 'km/h' : 'mph';
  const height = (metres: number) => (metric ? `${grouped(metres)} m` : `${grouped(metres / METRES_PER_FOOT)} ft`);
  const speedValue = (metresPerSecond: number) => ((metresPerSecond * 3600) / longUnitM).toFixed(1);
  return {
    units,
    /** The metres in a kilometre or a mile, for splits. */
    longUnitM,
    longUnit,
    speedUnit,
    height,
    speedValue,
    stopwatch,
    duration,
    bytes,
    distance(metres: number): string {
      if (metres >= (metric ? 995 : METRES_PER_MILE / 10)) return `${brief(metres / longUnitM)} ${longUnit}`;
      const short = metric ? metres : metres / METRES_PER_FOOT;
      return `${short < 100 ? Math.round(short) : Math.round(short / 10) * 10} ${metric ? 'm' : 'ft'}`;
    },
    speed: (metresPerSecond: number) => `${speedValue(metresPerSecond)} ${speedUnit}`,
    pace: (metres: number, seconds: number) =>
      metres > 0 ? `${stopwatch((seconds * longUnitM) / metres)} /${longUnit}` : '–',
    wind: (kph: number) => `${Math.round((kph * 1000) / longUnitM)} ${speedUnit}`,
    /** Always in metres. */
    accuracy: (metres: number) => `±${Math.max(1, Math.round(metres))} m`,
    temperature: (celsius: number) => (metric ? `${Math.round(celsius)} °C` : `${Math.round(celsius * 1.8 + 32)} °F`),
  };
}
