// Reads GPX 1.0 and 1.1 as a stream of tags, so that a large file never becomes a tree in memory.
// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Workspaces that import core need these types too.
/// <reference path="./saxen.d.ts" />
import { Parser } from 'saxen';
import { TRACK_POINTS_MAX, type TracePoint } from '../model';
import { FileFault } from './fault';
import { GPX_BYTES_MAX, type GpxDocument, type GpxLabels, type GpxLine } from './gpxDocument';
import { gpxNumber, gpxTime } from './gpxValues';
import { finish, type Work } from './work';

const ITEMS_MAX = 5000;
const CHARACTERS_A_STEP = 65_536;
const OTHER_ROOTS: Record<string, string> = { kml: 'KML', TrainingCenterDatabase: 'TCX', html: 'HTML' };

const localName = (name: string) => name.slice(name.indexOf(':') + 1);
const noLabels = (): GpxLabels => ({ name: '', note: '', type: '' });

/** Refuses a file by its size alone, before any of it is read. */
export function checkGpxSize(bytes: number): void {
  if (bytes > GPX_BYTES_MAX) throw new FileFault('tooLarge', { limit: GPX_BYTES_MAX / 1e6 });
}

function label(target: GpxLabels, tag: string, value: string) {
  if (tag === 'name') target.name = value;
  else if (tag === 'type') target.type = value;
  else if (tag === 'desc' || tag === 'cmt') target.note = tag === 'desc' ? value || target.note : target.note || value;
}

/** Builds the document from the parser's events. `open` holds the tags now open, outermost first. */
function collector() {
  const document: GpxDocument = { name: '', tracks: [], routes: [], waypoints: [] };
  const open: string[] = [];
  let line: GpxLine | null = null;
  let point: TracePoint | null = null;
  let placeLabels = noLabels();
  let pointCount = 0;
  let segment = 0;
  let text = '';

  function startPoint({ lat: latText, lon: lngText }: Record<string, string | undefined>): TracePoint {
    pointCount++;
    const lat = gpxNumber(latText);
    const lng = gpxNumber(lngText);
    if (lat === null || lng === null || Math.abs(lat) > 90 || Math.abs(lng) > 180) {
      throw new FileFault('badPosition', {
        point: pointCount,
        value: `${latText ?? ''}, ${lngText ?? ''}`.slice(0, 60),
      });
    }
    return { lat, lng, alt: null, acc: null, t: null, seg: segment };
  }

  function openTag(name: string, attributes: () => Record<string, string>) {
    const tag = localName(name);
    const parent = open[open.length - 1];
    if (!parent && tag !== 'gpx') {
      throw Object.keys(OTHER_ROOTS).includes(tag)
        ? new FileFault('otherFormat', { kind: OTHER_ROOTS[tag] })
        : new FileFault('notGpx');
    }
    open.push(tag);
    text = '';
    if (line && (tag === 'trkpt' || tag === 'rtept')) {
      point = startPoint(attributes());
      if (line.points.push(point) > TRACK_POINTS_MAX) throw new FileFault('tooManyPoints', { limit: TRACK_POINTS_MAX });
    } else if (line && tag === 'trkseg') {
      segment = line.points.length ? line.points[line.points.length - 1].seg + 1 : 0;
    } else if (parent === 'gpx' && (tag === 'trk' || tag === 'rte')) {
      line = { ...noLabels(), points: [] };
      segment = 0;
    } else if (parent === 'gpx' && tag === 'wpt') {
      point = startPoint(attributes());
      placeLabels = noLabels();
    }
  }

  function closeInsidePoint(inside: TracePoint, tag: string, parent: string) {
    const isChild = parent === 'trkpt' || parent === 'rtept' || parent === 'wpt';
    if (tag === 'ele' && isChild) inside.alt = gpxNumber(text);
    else if (tag === 'time' && isChild) {
      inside.t = gpxTime(text.trim());
      if (Number.isNaN(inside.t))
        throw new FileFault('badTime', { point: pointCount, value: text.trim().slice(0, 60) });
    } else if (tag === 'hAcc' || tag === 'accuracy' || tag === 'accuracy_horizontal') {
      const accuracy = gpxNumber(text);
      inside.acc = accuracy !== null && accuracy >= 0 ? accuracy : null;
    } else if (parent === 'wpt') label(placeLabels, tag, text.trim());
    else if (tag === 'trkpt' || tag === 'rtept') point = null;
    else if (tag === 'wpt') {
      document.waypoints.push({ ...placeLabels, lat: inside.lat, lng: inside.lng, alt: inside.alt, t: inside.t });
      point = null;
    }
  }

  function closeTag() {
    const tag = open.pop() ?? '';
    const parent = open[open.length - 1];
    if (point) closeInsidePoint(point, tag, parent);
    else if (line && (parent === 'trk' || parent === 'rte')) label(line, tag, text.trim());
    else if (line && parent === 'gpx') {
      if (line.points.length) (tag === 'trk' ? document.tracks : document.routes).push(line);
      line = null;
    } else if (tag === 'name' && (parent === 'metadata' || parent === 'gpx')) document.name = text.trim();
    if (parent === 'gpx' && itemsIn(document) > ITEMS_MAX) throw new FileFault('tooManyItems', { limit: ITEMS_MAX });
  }

  return { document, open, openTag, closeTag, addText: (more: string) => void (text += more), count: () => pointCount };
}

const itemsIn = ({ tracks, routes, waypoints }: GpxDocument) => tracks.length + routes.length + waypoints.length;

/** saxen cuts character references above U+FFFF, emoji among them, to 16 bits. */
const wideReferences = (text: string) =>
  text.replace(/&#(x[\da-f]{5}|\d{5,6});/gi, (_, code: string) => String.fromCodePoint(Number(`0${code}`)));

function checkStart(start: string) {
  if (start.startsWith('PK')) throw new FileFault('otherFormat', { kind: 'ZIP' });
  if (start.includes('.FIT')) throw new FileFault('otherFormat', { kind: 'FIT' });
  if (start.includes('<\u0000')) throw new FileFault('notUtf8');
  if (!start.startsWith('<')) throw new FileFault('notGpx');
}

/** Takes a file's text in pieces of any size. Both functions throw a FileFault that names the cause. */
export function gpxReader() {
  const { document, open, openTag, closeTag, addText, count } = collector();
  let started = false;
  let ending = false;
  const parser = new Parser()
    .on('openTag', openTag)
    .on('closeTag', closeTag)
    .on('cdata', addText)
    .on('text', (value, decode) => addText(value.includes('&') ? decode(wideReferences(value)) : value))
    .on('error', () => {
      throw ending ? new FileFault('cutShort') : new FileFault('brokenXml', { point: count() });
    });
  return {
    write(text: string) {
      if (!started && /\S/.test(text)) {
        checkStart(text.trimStart().slice(0, 200));
        started = true;
      }
      if (started) parser.write(text);
    },
    end(): GpxDocument {
      if (!started) throw new FileFault('empty');
      ending = true;
      parser.end();
      if (open.length) throw new FileFault('cutShort');
      if (itemsIn(document) === 0) throw new FileFault('nothingInside');
      return document;
    },
  };
}

export function* readingGpx(xml: string): Work<GpxDocument> {
  checkGpxSize(xml.length);
  const reader = gpxReader();
  for (let at = 0; at < xml.length; at += CHARACTERS_A_STEP) {
    reader.write(xml.slice(at, at + CHARACTERS_A_STEP));
    yield at / xml.length;
  }
  return reader.end();
}

export const readGpx = (xml: string): GpxDocument => finish(readingGpx(xml));
