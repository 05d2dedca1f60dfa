// Names written along trails and roads, where a stretch is straight enough and nothing else is.
import L from 'leaflet';
import { screenPoints, type DrawnLine } from './lines';
import { boxAround, labelWidth, type Room } from './room';

const ZOOM_MIN = 13.25;
const LABEL_HEIGHT = 13;
/** A name is repeated no closer than this. */
const REPEAT_PX = 320;
/** A label lies beside its line, so that both can be read. */
const BESIDE_PX = 10;

interface Stretch {
  from: L.Point;
  to: L.Point;
  straightness: number;
}

function stretchesOf(points: L.Point[], width: number): Stretch[] {
  const along = [0];
  for (let i = 1; i < points.length; i++) along.push(along[i - 1] + points[i].distanceTo(points[i - 1]));
  const pointAt = (px: number) => {
    const next = Math.max(
      1,
      along.findIndex(length => length >= px),
    );
    const share = (px - along[next - 1]) / (along[next] - along[next - 1] || 1);
    return points[next - 1].add(points[next].subtract(points[next - 1]).multiplyBy(share));
  };
  const stretches: Stretch[] = [];
  const span = width * 0.8;
  for (let start = 0; start + span <= along[along.length - 1]; start += span / 3) {
    const [from, to] = [pointAt(start), pointAt(start + span)];
    stretches.push({ from, to, straightness: from.distanceTo(to) / span });
  }
  return stretches.filter(stretch => stretch.straightness > 0.82).sort((a, b) => b.straightness - a.straightness);
}

export function createLineLabels(map: L.Map) {
  map.createPane('labels').style.zIndex = '450';
  const group = L.layerGroup().addTo(map);

  function write(text: string, at: L.Point, radians: number) {
    const html = document.createElement('span');
    html.textContent = text;
    html.ariaHidden = 'true';
    html.style.transform = `translate(-50%, -50%) rotate(${radians}rad)`;
    const icon = L.divIcon({ html, className: 'line-label', iconSize: [0, 0] });
    L.marker(map.containerPointToLatLng(at), { icon, pane: 'labels', interactive: false, keyboard: false }).addTo(
      group,
    );
  }

  return {
    layOut(lines: DrawnLine[], room: Room) {
      group.clearLayers();
      if (map.getZoom() < ZOOM_MIN) return;
      const screen = L.bounds([0, 0], map.getSize());
      const written: { text: string; at: L.Point }[] = [];
      for (const drawn of lines) {
        const text = drawn.line.label ?? '';
        const width = labelWidth(text);
        for (const { from, to } of stretchesOf(screenPoints(map, drawn), width)) {
          const radians = Math.atan((to.y - from.y) / (to.x - from.x));
          const way = L.point(Math.cos(radians), Math.sin(radians));
          const at = from
            .add(to)
            .divideBy(2)
            .add([way.y * BESIDE_PX, -way.x * BESIDE_PX]);
          if (written.some(other => other.text === text && other.at.distanceTo(at) < REPEAT_PX)) continue;
          const count = Math.ceil(width / LABEL_HEIGHT);
          const boxes = Array.from({ length: count }, (_, i) =>
            boxAround(at.add(way.multiplyBy(((i + 0.5) / count - 0.5) * width)), LABEL_HEIGHT),
          );
          if (!boxes.every(box => screen.contains(box)) || !room.claim(...boxes)) continue;
          write(text, at, radians);
          written.push({ text, at });
        }
      }
    },
  };
}
