// Map packs: the limits that server and phone both enforce, and the manifest of GET /packs/:id.
import * as v from 'valibot';
import { BboxSchema, CountSchema, IdSchema } from './fields';

export const PACK_BYTES_MAX = 300 * 1000 * 1000;
export const PACKS_TOTAL_BYTES_MAX = 2 * 1000 * 1000 * 1000;

const packFile = { bytes: CountSchema, sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)) };

export const PackManifestSchema = v.object({
  id: IdSchema,
  parkId: IdSchema,
  version: CountSchema,
  bbox: BboxSchema,
  minZoom: CountSchema,
  maxZoom: CountSchema,
  /** The tiles and the elevation grid together. */
  sizeBytes: CountSchema,
  tiles: v.array(v.object({ z: CountSchema, x: CountSchema, y: CountSchema, ...packFile })),
  /** Null for a plain pack. */
  elevation: v.nullable(v.object(packFile)),
});
export type PackManifest = v.InferOutput<typeof PackManifestSchema>;
