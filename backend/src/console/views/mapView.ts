// The place for a map, which assets/map.js fills.
import type { Position } from '@guide/core/model';
import { TERRAIN_GROUND } from '@guide/core/terrain';
import { html, type Html } from './html';

/** A shape of an import's preview. */
export interface PreviewShape {
  outcome: 'added' | 'changed' | 'unchanged';
  label: string;
  /** One position is a point. */
  line: Position[];
}

export interface MapSetting {
  /** What a click does: set the form's place, add to its line, or close a trail. */
  picks?: 'place' | 'path' | 'trails';
  parkId?: string;
  shapes?: PreviewShape[];
}

const HELP = {
  place: 'Tap the map to set the place.',
  path: 'Tap the map to add a point to the line. A tap on another trail joins it.',
  trails: 'Tap a trail to close or open that segment. Closed segments are red and dashed.',
};

export function mapView(setting: MapSetting): Html {
  const { picks } = setting;
  return html`<div class="map-frame">
    ${picks && html`<p class="hint">${HELP[picks]}</p>`}
    <div
      class="map"
      role="group"
      aria-label="Map"
      data-map="${JSON.stringify({ ...setting, ground: TERRAIN_GROUND })}"
    ></div>
    <div class="row">
      ${(picks === 'place' || picks === 'path') && html`<button type="button" data-map-centre>Use the map’s center</button>`}
      ${picks === 'path' && html`<button type="button" data-map-undo>Remove the last point</button>`}
    </div>
  </div>`;
}
