// Pins: white discs with a coloured ring. Only those in view exist, and lesser ones give way.
import L from 'leaflet';
import { pinSize } from '../../src/components/map/sceneLooks';
import type { ScenePin } from '../../src/components/map/scene';
import type { LayerChange } from '../../src/components/map/terrainMessages';
import { PIN_DRAWINGS } from '../pinDrawings';
import { boxAround, labelWidth, Room } from './room';

const TARGET_PX = 48;
const LABEL_WIDTH_MAX = 120;

function child(parent: HTMLElement, className: string, text = '') {
  return Object.assign(parent.appendChild(document.createElement('span')), { className, textContent: text });
}

function pinElement(pin: ScenePin): HTMLElement {
  const target = document.createElement('span');
  target.ariaHidden = 'true';
  target.style.setProperty('--ink', pin.color);
  target.style.setProperty('--size', `${pinSize(pin)}px`);
  const disc = child(target, `disc${pin.selected ? ' selected' : ''}${pin.count && !pin.image ? ' cluster' : ''}`);
  if (pin.image) Object.assign(disc.appendChild(new Image()), { src: pin.image, alt: '' });
  else if (pin.count || pin.text) disc.textContent = String(pin.count ?? pin.text);
  else if (pin.icon) disc.innerHTML = `<svg viewBox="0 0 24 24"><path d="${PIN_DRAWINGS[pin.icon]}"/></svg>`;
  if (pin.image && pin.count) child(target, 'badge', String(pin.count));
  if (pin.label) child(target, 'pin-label', pin.label);
  return target;
}

export function createPins(map: L.Map, onPress: (id: string, layerId: string) => void) {
  const layers = new Map<string, readonly ScenePin[]>();
  let order: string[] = [];
  let markers = new Map<string, L.Marker>();

  function createMarker(pin: ScenePin, layerId: string, interactive: boolean) {
    const icon = L.divIcon({ html: pinElement(pin), className: 'pin', iconSize: [TARGET_PX, TARGET_PX] });
    const zIndexOffset = (pin.selected ? order.length : order.indexOf(layerId)) * 2000;
    const marker = L.marker(pin, {
      icon,
      interactive,
      keyboard: interactive,
      zIndexOffset,
      autoPanOnFocus: false,
    }).addTo(map);
    marker.on('click', () => onPress(pin.id, layerId));
    marker.on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && onPress(pin.id, layerId));
    marker.getElement()?.setAttribute('role', interactive ? 'button' : 'img');
    marker.getElement()?.setAttribute('aria-label', pin.spoken);
    return marker;
  }

  function pinsThatFit(room: Room) {
    const near = map.getBounds().pad(0.25);
    const zoom = map.getZoom();
    const rank = ({ pin }: { pin: ScenePin }) => (pin.selected ? -1 : (pin.minZoom ?? 0));
    return [...order]
      .reverse()
      .flatMap(layerId => (layers.get(layerId) ?? []).map(pin => ({ pin, layerId })))
      .filter(entry => rank(entry) <= zoom && near.contains(entry.pin))
      .sort((a, b) => rank(a) - rank(b))
      .map(entry => ({ ...entry, at: map.latLngToContainerPoint(entry.pin) }))
      .filter(entry => {
        const box = boxAround(entry.at, pinSize(entry.pin) - 4);
        if (rank(entry) > 0 && zoom < map.getMaxZoom()) return room.claim(box);
        room.take(box);
        return true;
      });
  }

  return {
    apply(nextOrder: string[], changes: LayerChange[]) {
      order = nextOrder;
      for (const id of layers.keys()) if (!order.includes(id)) layers.delete(id);
      for (const { id, pins } of changes) if (pins) layers.set(id, pins);
    },

    /** Returns the room that is left. */
    layOut(interactive: boolean): Room {
      const room = new Room();
      const kept = new Map<string, L.Marker>();
      for (const { pin, layerId, at } of pinsThatFit(room)) {
        const key = JSON.stringify([layerId, pin]);
        const marker = markers.get(key) ?? kept.get(key) ?? createMarker(pin, layerId, interactive);
        markers.delete(key);
        kept.set(key, marker);
        if (!pin.label) continue;
        const width = labelWidth(pin.label);
        const height = 14 * Math.ceil(width / LABEL_WIDTH_MAX);
        const fits = room.claim(
          boxAround(at.add([0, pinSize(pin) / 2 + 2 + height / 2]), Math.min(width, LABEL_WIDTH_MAX), height),
        );
        marker.getElement()?.classList.toggle('labelled', fits);
      }
      for (const marker of markers.values()) marker.remove();
      markers = kept;
      return room;
    },
  };
}
