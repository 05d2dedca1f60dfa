// Ties a map to its form's inputs, which stay the truth: whatever the map does can be typed too.
import { COLOURS, L } from './drawing.js';

const SNAP_PX = 12;

function type(input, text) {
  input.value = text;
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

function placeOf(lat, lng) {
  const place = [lat, lng].map(text => parseFloat(text));
  return Math.abs(place[0]) <= 90 && Math.abs(place[1]) <= 180 ? place : null;
}

function onPick({ map, frame }, pick) {
  map.on('click', ({ latlng }) => pick(latlng.wrap()));
  frame.querySelector('[data-map-centre]').addEventListener('click', () => pick(map.getCenter().wrap()));
}

function pickPlace(picker) {
  const { map, form, signal } = picker;
  const { lat, lng } = form.elements;
  const marker = L.circleMarker([0, 0], {
    radius: 8,
    color: COLOURS.chosen,
    weight: 4,
    fillColor: 'white',
    fillOpacity: 1,
  });
  function show() {
    const place = placeOf(lat.value.replace(',', '.'), lng.value.replace(',', '.'));
    if (!place) return marker.remove();
    marker.setLatLng(place).addTo(map);
    if (!map.getBounds().contains(place)) map.panTo(place, { animate: false });
  }
  for (const input of [lat, lng]) input.addEventListener('change', show, { signal });
  onPick(picker, place => {
    type(lat, place.lat.toFixed(6));
    type(lng, place.lng.toFixed(6));
    show();
  });
  show();
}

function pickPath(picker) {
  const { map, lines, frame, form, signal } = picker;
  const input = form.elements.path;
  const rows = () => input.value.split('\n').filter(row => row.trim());
  const drawn = L.polyline([], { color: COLOURS.chosen, weight: 4, interactive: false }).addTo(map);
  const end = L.circleMarker([0, 0], { radius: 5, color: COLOURS.chosen, interactive: false });
  function show() {
    const places = rows()
      .map(row => placeOf(...row.trim().split(/[\s,]+/)))
      .filter(Boolean);
    drawn.setLatLngs(places);
    if (places.length > 0) end.setLatLng(places.at(-1)).addTo(map);
    else end.remove();
  }

  /** Routes pass between trails only where they meet, so a tap near one lands on it. */
  function snapped(place) {
    const tapped = map.latLngToLayerPoint(place);
    const [nearest] = lines
      .map(line => line.drawn.closestLayerPoint(tapped))
      .filter(point => point?.distance <= SNAP_PX)
      .sort((a, b) => a.distance - b.distance);
    if (!nearest) return place;
    const near = map.layerPointToLatLng(nearest);
    const vertices = lines.flatMap(line => line.drawn.getLatLngs());
    const corner = vertices.reduce((best, vertex) => (vertex.distanceTo(near) < best.distanceTo(near) ? vertex : best));
    return map.latLngToLayerPoint(corner).distanceTo(nearest) <= 2 * SNAP_PX ? corner : near;
  }

  input.addEventListener('input', show, { signal });
  onPick(picker, tapped => {
    const { lat, lng } = snapped(tapped);
    type(input, [...rows(), `${lat.toFixed(6)}, ${lng.toFixed(6)}`].join('\n'));
  });
  frame.querySelector('[data-map-undo]').addEventListener('click', () => type(input, rows().slice(0, -1).join('\n')));
  show();
  if (drawn.getLatLngs().length > 1) map.fitBounds(drawn.getBounds(), { padding: [32, 32], maxZoom: 17 });
}

function pickTrails({ map, lines, form, signal }) {
  const boxes = [...form.querySelectorAll('[data-trail] input')];
  const idsOf = box => box.value.split(';');
  function show() {
    const closed = new Set(boxes.filter(box => box.checked).flatMap(idsOf));
    for (const { id, drawn, style } of lines) {
      drawn.setStyle(closed.has(id) ? { color: COLOURS.chosen, weight: 5, dashArray: '8 8' } : style);
    }
    return lines.filter(({ id }) => closed.has(id));
  }

  function toggle(id) {
    const own = boxes.findLast(box => box.value === id);
    const trail = own.closest('[data-trail]');
    const whole = trail.querySelector('[data-whole]');
    // Opening one segment of a closed trail leaves its others closed.
    if (whole?.checked && whole !== own) {
      trail.querySelectorAll('input').forEach(box => (box.checked = box !== whole));
    }
    trail.querySelector('details')?.setAttribute('open', '');
    own.click();
  }

  for (const { id, drawn } of lines) drawn.on('click', () => toggle(id));
  form.addEventListener('change', show, { signal });
  const closed = show().map(({ drawn }) => drawn);
  if (closed.length > 0) map.fitBounds(L.featureGroup(closed).getBounds(), { padding: [48, 48], maxZoom: 15 });
}

export const PICKERS = { place: pickPlace, path: pickPath, trails: pickTrails };
