// Draws a park on its own pack's tiles, with an import's preview or a picker on top. It asks no other server for anything.
import { COLOURS, L, latLngsOf, named } from './drawing.js';
import { PICKERS } from './pickers.js';

const WHOLE_COUNTRY = [-125, 24, -66, 50];

/** Leaflet can lose track of a redraw that it has asked for, which then runs after the map is removed. */
const Canvas = L.Canvas.extend({
  _redraw() {
    if (this._ctx) L.Canvas.prototype._redraw.call(this);
  },
});

const boundsOf = ([west, south, east, north]) => L.latLngBounds([south, west], [north, east]);

async function fetchJson(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return response.json();
}

async function addOutlines(map) {
  const { states, counties } = await fetchJson('/console/map/outlines');
  const renderer = new Canvas({ pane: 'tilePane' });
  L.polyline(counties.map(latLngsOf), { renderer, color: COLOURS.county, weight: 1, interactive: false }).addTo(map);
  L.polyline(states.map(latLngsOf), { renderer, color: COLOURS.road, weight: 1.5, interactive: false }).addTo(map);
}

function addPark(map, { pack, boundary, lines, pins, attribution }) {
  if (pack) {
    L.tileLayer(`/packs/${pack.id}/tiles/{z}/{x}/{y}?v=${pack.version}`, {
      bounds: boundsOf(pack.bbox),
      minZoom: pack.minZoom - 2,
      minNativeZoom: pack.minZoom,
      maxNativeZoom: pack.maxZoom,
      maxZoom: 19,
    }).addTo(map);
  } else if (boundary) {
    L.geoJSON(boundary, { interactive: false, style: { color: COLOURS.added, weight: 1, fillOpacity: 0.1 } }).addTo(
      map,
    );
  }
  // Leaflet takes a credit as HTML, so it is escaped first.
  if (attribution) map.attributionControl.addAttribution(named(attribution).innerHTML);
  for (const { label, lat, lng } of pins) {
    const style = { radius: 4, color: COLOURS.road, weight: 2, fillColor: 'white', fillOpacity: 1 };
    L.circleMarker([lat, lng], style).bindTooltip(named(label)).addTo(map);
  }
  return lines.map(({ id, kind, label, line }) => {
    const style = { color: COLOURS[kind], weight: kind === 'road' ? 2 : 2.5, dashArray: null };
    const drawn = L.polyline(latLngsOf(line), style).bindTooltip(named(label), { sticky: true }).addTo(map);
    return { id, drawn, style };
  });
}

function addPreview(map, shapes) {
  const drawn = shapes.map(({ outcome, label, line }) => {
    const color = COLOURS[outcome];
    const shape =
      line.length === 1
        ? L.circleMarker(latLngsOf(line)[0], { radius: 6, color, weight: 3, fillColor: 'white', fillOpacity: 1 })
        : L.polyline(latLngsOf(line), { color, weight: 3.5 });
    return shape.bindTooltip(named(`${label} (${outcome})`), { sticky: true });
  });
  map.fitBounds(L.featureGroup(drawn).addTo(map).getBounds(), { padding: [16, 16], maxZoom: 16 });
}

export async function showMap(holder) {
  const { picks, parkId = '', shapes = [], ground } = JSON.parse(holder.dataset.map);
  const layers = await fetchJson(`/console/map/layers?${new URLSearchParams({ park: parkId })}`).catch(() => null);
  if (!holder.isConnected) return;
  if (!layers) return void (holder.textContent = 'The map could not be loaded.');

  holder.style.background = ground;
  const map = L.map(holder, {
    renderer: new Canvas({ tolerance: 8 }),
    maxZoom: 19,
    zoomAnimation: false,
    scrollWheelZoom: false,
  });
  // The wheel scrolls the page until the map is chosen.
  map.on('focus', () => map.scrollWheelZoom.enable()).on('blur', () => map.scrollWheelZoom.disable());
  map.attributionControl.setPrefix(false);
  L.control.scale().addTo(map);
  map.fitBounds(boundsOf(layers.bbox ?? WHOLE_COUNTRY), { maxZoom: parkId ? 16 : 8 });

  const lines = addPark(map, layers);
  if (shapes.length > 0) addPreview(map, shapes);
  const discarded = new AbortController();
  holder.addEventListener('discard', () => {
    discarded.abort();
    map.remove();
  });
  PICKERS[picks]?.({ map, lines, frame: holder.parentElement, form: holder.closest('form'), signal: discarded.signal });
  holder.dataset.drawn = '';
  await addOutlines(map).catch(() => {});
}
