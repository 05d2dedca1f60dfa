// The visitor's position, with its circle of accuracy.
import L from 'leaflet';
import { DOT_INKS } from '../../src/components/map/sceneLooks';
import type { SceneDot } from '../../src/components/map/scene';

export function createDot(map: L.Map) {
  // The circle has a renderer of its own, so that a fix never redraws the trails.
  map.createPane('accuracy').style.zIndex = '420';
  map.createPane('dot').style.zIndex = '640';
  const circle = L.circle([0, 0], {
    radius: 1,
    renderer: L.svg({ pane: 'accuracy' }),
    interactive: false,
    weight: 1,
    opacity: 0.5,
    fillOpacity: 0.18,
  });
  const face = document.createElement('span');
  const marker = L.marker([0, 0], {
    icon: L.divIcon({ html: face, className: 'dot', iconSize: [20, 20] }),
    pane: 'dot',
    interactive: false,
    keyboard: false,
  });

  return (dot: SceneDot | null) => {
    if (!dot) {
      circle.remove();
      marker.remove();
      return;
    }
    face.style.setProperty('--ink', DOT_INKS[dot.look]);
    face.style.transform = `rotate(${dot.heading ?? 0}deg)`;
    face.className = dot.heading === null ? dot.look : `${dot.look} heading`;
    circle.setLatLng(dot).setRadius(dot.acc).setStyle({ color: DOT_INKS[dot.look] }).addTo(map);
    marker.setLatLng(dot).addTo(map);
  };
}
