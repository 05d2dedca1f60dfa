// Which parts of the screen already hold a pin or a label.
import L from 'leaflet';

export const boxAround = (centre: L.Point, width: number, height = width) =>
  L.bounds(centre.subtract([width / 2, height / 2]), centre.add([width / 2, height / 2]));

export class Room {
  private readonly taken: L.Bounds[] = [];

  take(...boxes: L.Bounds[]) {
    this.taken.push(...boxes);
  }

  /** Takes the boxes if all are free, and says whether they were. */
  claim(...boxes: L.Bounds[]): boolean {
    const free = boxes.every(box => !this.taken.some(other => other.overlaps(box)));
    if (free) this.take(...boxes);
    return free;
  }
}

/** About how wide a label is, without asking the browser to lay it out. */
export const labelWidth = (text: string) => text.length * 6.6 + 6;
