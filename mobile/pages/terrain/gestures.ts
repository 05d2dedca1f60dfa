// Taps and long presses. Timed here because web views differ on whether a long press raises any event.
import type { LatLng } from '@guide/core/model';
import L from 'leaflet';

const HOLD_MS = 550;
const STILL_PX = 10;

export function listenForTouches(map: L.Map, on: { tap(place: LatLng): void; hold(place: LatLng): void }) {
  const container = map.getContainer();
  const plain = ({ lat, lng }: L.LatLng) => ({ lat, lng });
  let timer: number | undefined;
  let start = L.point(0, 0);
  let held = false;
  const cancel = () => window.clearTimeout(timer);

  container.addEventListener('pointerdown', event => {
    cancel();
    held = false;
    if (!event.isPrimary) return;
    start = L.point(event.clientX, event.clientY);
    timer = window.setTimeout(
      () => {
        held = true;
        on.hold(plain(map.mouseEventToLatLng(event)));
      },
      event.button === 2 ? 0 : HOLD_MS,
    );
  });
  container.addEventListener(
    'pointermove',
    event => start.distanceTo([event.clientX, event.clientY]) > STILL_PX && cancel(),
  );
  container.addEventListener('pointerup', cancel);
  container.addEventListener('pointercancel', cancel);
  container.addEventListener('contextmenu', event => event.preventDefault());
  map.on('click', event => held || on.tap(plain(event.latlng)));
}
