// The terrain map: Leaflet drawing our own tiles and the app's scene, with no network.
import { TERRAIN_GROUND } from '@guide/core/terrain';
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import type { FromTerrain, ToTerrain } from '../../src/components/map/terrainMessages';
import { connectToApp } from '../bridge';
import { createCamera } from './camera';
import { createDot } from './dot';
import { listenForTouches } from './gestures';
import { createLineLabels } from './lineLabels';
import { createLines } from './lines';
import { showOutlines } from './outlines';
import { createPins } from './pins';
import './terrain.css';
import { createTiles } from './tiles';

const container = document.body.appendChild(document.createElement('div'));
container.id = 'map';
container.style.background = TERRAIN_GROUND;

const map = L.map(container, {
  zoomControl: false,
  attributionControl: false,
  zoomSnap: 0.25,
  minZoom: 4,
  maxZoom: 19,
  tapHold: false,
  fadeAnimation: false,
  trackResize: false,
});

const tiles = createTiles(map);
const lines = createLines(map);
const pins = createPins(map, (id, layerId) => send({ kind: 'pin', id, layerId }));
const labels = createLineLabels(map);
const showDot = createDot(map);
const camera = createCamera(map);
let interactive = true;

function layOut() {
  if (camera.isSet()) labels.layOut(lines.labelled(), pins.layOut(interactive));
}

const send = connectToApp<ToTerrain, FromTerrain>(message => {
  switch (message.kind) {
    case 'ground':
      interactive = message.interactive;
      container.tabIndex = interactive ? 0 : -1;
      camera.keepFitted(!interactive);
      return tiles.show(message.tiles);
    case 'layers':
      lines.apply(message.order, message.changes);
      pins.apply(message.order, message.changes);
      if (
        message.changes.length === 0 ||
        message.changes.some(
          change => change.pins || change.dropLineIds.length > 0 || change.putLines.some(line => line.label),
        )
      )
        layOut();
      return;
    case 'dot':
      return showDot(message.dot);
    case 'camera':
      return camera.move(message.camera, message.insets);
  }
});

showOutlines(map);
listenForTouches(map, {
  tap(place) {
    const line = lines.nearest(place);
    send(line ? { kind: 'line', ...line, place } : { kind: 'press', place });
  },
  hold: place => send({ kind: 'longPress', place }),
});
map.on('dragstart', () => send({ kind: 'drag' }));
map.on('moveend', () => {
  layOut();
  send({ kind: 'view', view: camera.view() });
});
