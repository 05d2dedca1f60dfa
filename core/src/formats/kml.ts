// Writes the KML inside a KMZ: tracks as lines, and photos in the balloons of their places.
import type { LatLng, TracePoint } from '../model';
import { element, markupText } from './text';
import { POINTS_A_STEP, type Work } from './work';

export const KMZ_MIME = 'application/vnd.google-earth.kmz';

export interface KmlSight {
  title: string;
  lines: string[];
  /** Paths inside the KMZ. */
  photos: string[];
  /** With none, the sight is listed in the document's own description and has no placemark. */
  place: LatLng | null;
}

export interface KmlInput {
  title: string;
  lines: string[];
  tracks: readonly { name: string; points: readonly TracePoint[] }[];
  sights: readonly KmlSight[];
}

const coordinates = ({ lat, lng }: LatLng, alt: number | null = null) =>
  `${lng.toFixed(7)},${lat.toFixed(7)}${alt === null ? '' : `,${alt.toFixed(1)}`}`;

/** Descriptions are HTML inside XML, so people's words are escaped once for each. */
const html = (lines: string[], photos: string[] = []) =>
  lines.map(line => (line ? `<p>${markupText(line)}</p>` : '')).join('') +
  photos.map(photo => `<img src="${markupText(photo)}" width="480"/>`).join('');

/** Viewers paste a name into a balloon as HTML unless the balloon's text is given. Colours are aabbggrr. */
const STYLE =
  '<Style id="visit"><LineStyle><color>ff3dcbff</color><width>5</width></LineStyle>' +
  '<BalloonStyle><text>$[description]</text></BalloonStyle></Style>\n';
const described = (title: string, body: string) =>
  `${element('name', title)}${element('description', `<h3>${markupText(title)}</h3>${body}`)}<styleUrl>#visit</styleUrl>`;
const LINE_START = '<LineString><tessellate>1</tessellate><coordinates>\n';
const LINE_END = '</coordinates></LineString>';

export function* writingKml({ title, lines, tracks, sights }: KmlInput): Work<string> {
  const unplaced = sights
    .filter(sight => !sight.place)
    .map(sight => `<h4>${markupText(sight.title)}</h4>${html(sight.lines, sight.photos)}`);
  const parts = [
    '<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n',
    described(title, html(lines) + unplaced.join('')),
    STYLE,
  ];
  for (const [index, { name, points }] of tracks.entries()) {
    parts.push(`<Placemark>${described(name, '')}<MultiGeometry>${LINE_START}`);
    for (let i = 0; i < points.length; i++) {
      const { seg, alt } = points[i];
      const starts = seg !== points[i - 1]?.seg;
      if (starts && i > 0) parts.push(LINE_END, LINE_START);
      // A line needs two positions.
      parts.push(`${coordinates(points[i], alt)}\n`.repeat(starts && seg !== points[i + 1]?.seg ? 2 : 1));
      if (i % POINTS_A_STEP === 0) yield (index + i / points.length) / tracks.length;
    }
    parts.push(`${LINE_END}</MultiGeometry></Placemark>\n`);
  }
  for (const sight of sights) {
    if (!sight.place) continue;
    const point = `<Point><coordinates>${coordinates(sight.place)}</coordinates></Point>`;
    parts.push(`<Placemark>${described(sight.title, html(sight.lines, sight.photos))}${point}</Placemark>\n`);
  }
  parts.push('</Document></kml>\n');
  return parts.join('');
}
