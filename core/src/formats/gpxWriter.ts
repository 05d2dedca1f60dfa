// Writes GPX 1.1. Times are UTC and numbers use a decimal point, whatever the phone's language.
import type { GpxInput, GpxLabels, GpxPointInput } from './gpxDocument';
import { element } from './text';
import { finish, POINTS_A_STEP, type Work } from './work';

const HEAD =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="State Park Outdoor Guide" xmlns="http://www.topografix.com/GPX/1/1">\n';

const labels = ({ name, note, type }: Partial<GpxLabels>) =>
  element('name', name) + element('desc', note) + element('type', type);

function point(tag: string, { lat, lng, alt, t }: GpxPointInput, inner = ''): string {
  const lon = lng.toFixed(7);
  const height = alt == null ? '' : `<ele>${alt.toFixed(1)}</ele>`;
  const time = t == null ? '' : `<time>${new Date(t).toISOString().replace('.000', '')}</time>`;
  // The schema allows -180 but not 180.
  return `<${tag} lat="${lat.toFixed(7)}" lon="${lon === '180.0000000' ? '-180' : lon}">${height}${time}${inner}</${tag}>\n`;
}

export function* writingGpx({ name, note, tracks = [], routes = [], waypoints = [] }: GpxInput): Work<string> {
  const total = [...tracks, ...routes].reduce((sum, line) => sum + line.points.length, 0);
  let written = 0;
  const parts = [HEAD, `<metadata>${labels({ name, note })}</metadata>\n`];
  for (const place of waypoints) parts.push(point('wpt', place, labels(place)));

  for (const route of routes) {
    parts.push(`<rte>${labels(route)}\n`);
    for (const each of route.points) {
      parts.push(point('rtept', each));
      if (++written % POINTS_A_STEP === 0) yield written / total;
    }
    parts.push('</rte>\n');
  }

  for (const track of tracks) {
    const { points } = track;
    parts.push(`<trk>${labels(track)}<trkseg>\n`);
    for (let i = 0; i < points.length; i++) {
      if (i > 0 && points[i].seg !== points[i - 1].seg) parts.push('</trkseg><trkseg>\n');
      parts.push(point('trkpt', points[i]));
      if (++written % POINTS_A_STEP === 0) yield written / total;
    }
    parts.push('</trkseg></trk>\n');
  }
  parts.push('</gpx>\n');
  return parts.join('');
}

export const writeGpx = (input: GpxInput): string => finish(writingGpx(input));
