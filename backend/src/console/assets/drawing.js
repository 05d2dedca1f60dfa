// What the console's maps share.
import './leaflet.js';

export const { L } = window;

/** For light terrain. The preview's match the edges of its counts. */
export const COLOURS = {
  trail: '#7a4a22',
  road: '#6b675e',
  county: '#c9c2b0',
  chosen: '#b3261e',
  added: '#2f7d32',
  changed: '#c77700',
  unchanged: '#3f6f94',
};

export const latLngsOf = line => line.map(([lng, lat]) => [lat, lng]);

/** An element, because Leaflet would take a string as HTML. */
export const named = text => Object.assign(document.createElement('span'), { textContent: text });
