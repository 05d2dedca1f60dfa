// The one tile of a park that is only a pin: clear, with a faint grid that shows movement and scale.
import { TILE_PX } from '@guide/core/terrain';
import { loadSharp } from '../../pictures';

const GRID = `<svg width="${TILE_PX}" height="${TILE_PX}" viewBox="0 0 512 512">
  <path d="M128 0V512M384 0V512M0 128H512M0 384H512" stroke="#5F8A4C" stroke-opacity="0.14" stroke-width="2"/>
</svg>`;

let drawn: Promise<Buffer> | undefined;

export const blankTile = (): Promise<Buffer> =>
  (drawn ??= loadSharp().then(sharp => sharp(Buffer.from(GRID)).webp({ lossless: true, effort: 1 }).toBuffer()));
