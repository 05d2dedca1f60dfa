// Dark woodland. Every text colour meets WCAG AA on the page and on cards.

export const palette = {
  page: '#1A1E16',
  card: '#2A2F22',
  raised: '#343A2C',
  /** Panels that float over the map or a photo. */
  floating: 'rgba(30, 35, 26, 0.95)',
  scrim: 'rgba(8, 10, 6, 0.66)',
  text: '#E8DFD0',
  heading: '#C4A882',
  secondary: '#B9AE9F',
  hairline: '#3D3428',
  outline: '#9C8A6E',
  primary: '#4A6741',
  onFill: '#FFFFFF',
  accent: '#A3BA8E',
  warning: '#E3A85A',
  destructive: '#A44A3F',
  destructiveText: '#F09A90',
  critical: '#B3261E',
  link: '#8FC1E3',
} as const;

/** Colours that sit on light terrain. */
export const mapInk = {
  land: '#EEF0DF',
  route: '#FFCB3D',
  track: '#D6336C',
  casing: '#23281C',
  position: '#1B72E8',
  trail: '#8A3B22',
  road: '#FFFFFF',
  closed: '#B3261E',
  service: '#2F5E91',
  nature: '#3F6B37',
  camp: '#9A5A12',
} as const;
