html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#map {
  font:
    600 12px/14px -apple-system,
    Roboto,
    sans-serif;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
  -webkit-text-size-adjust: none;
}
#map:focus:not(:focus-visible) {
  outline: none;
}

/* At fractional zooms tiles overlap by part of a pixel, which Leaflet's additive blending draws as a white line. */
#map img.leaflet-tile {
  width: 256.5px !important;
  height: 256.5px !important;
  mix-blend-mode: normal;
}

.pin > span {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
}
.disc {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  width: var(--size);
  height: var(--size);
  overflow: hidden;
  border: 2.5px solid var(--ink);
  border-radius: 50%;
  background: #fff;
  color: var(--ink);
  font-weight: 700;
  box-shadow: 0 1px 3px rgb(0 0 0 / 35%);
}
.disc svg {
  width: 66%;
  height: 66%;
  fill: currentColor;
}
#map .disc img {
  width: var(--size);
  height: var(--size);
  margin: -2.5px;
  object-fit: cover;
}
.disc:has(img) {
  border-color: #fff;
  outline: 2.5px solid #fff;
  outline-offset: -2.5px;
  box-shadow:
    0 0 0 2px var(--ink),
    0 2px 5px rgb(0 0 0 / 45%);
}
.disc.cluster {
  border-color: #fff;
  background: var(--ink);
  color: #fff;
  font-size: 14px;
}
.disc.selected {
  box-shadow:
    0 0 0 4px #ffcb3d,
    0 2px 8px 3px rgb(0 0 0 / 45%);
}
.badge {
  position: absolute;
  top: -4px;
  right: -6px;
  min-width: 10px;
  padding: 3px 5px;
  border-radius: 10px;
  background: #23281c;
  color: #fff;
  text-align: center;
}

.pin-label,
.line-label span {
  position: absolute;
  color: #2b2f24;
  pointer-events: none;
  text-shadow:
    0 0 2px #fff,
    0 0 2px #fff,
    0 0 3px #fff,
    0 0 3px #fff;
}
.pin-label {
  display: none;
  top: calc(50% + var(--size) / 2 + 2px);
  left: 50%;
  width: 120px;
  margin-left: -60px;
  text-align: center;
}
.labelled .pin-label {
  display: block;
}
.line-label span {
  white-space: nowrap;
}

.dot span {
  position: absolute;
  inset: 0;
  border: 3px solid #fff;
  border-radius: 50%;
  background: var(--ink);
  box-shadow:
    0 0 0 6px rgb(27 114 232 / 16%),
    0 1px 4px rgb(0 0 0 / 50%);
}
.dot .heading::before {
  content: '';
  position: absolute;
  top: -14px;
  left: 0;
  border: 7px solid transparent;
  border-top: 0;
  border-bottom: 9px solid var(--ink);
}
