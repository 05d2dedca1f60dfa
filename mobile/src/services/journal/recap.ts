// What a visit's tracks add to its recap: the line, its profile and the trails that it followed.
import type { FullTrack, TracePoint, Track } from '@guide/core/model';
import { namingTrails, outlining } from '@guide/core/visit';
import { readPointsInPages } from '../../db/pointPages';
import { inSlices } from '../inSlices';
import { loadParkNetwork } from '../parkLines';

export async function withPoints(tracks: readonly Track[]): Promise<FullTrack[]> {
  const full: FullTrack[] = [];
  for (const track of tracks) full.push({ ...track, points: await readPointsInPages(track.id) });
  return full;
}

export const trailsWalked = async (outline: readonly TracePoint[], parkIds: readonly string[]) =>
  outline.length ? inSlices(namingTrails(outline, await Promise.all(parkIds.map(loadParkNetwork)))) : [];

export async function loadRecap(tracks: readonly Track[]) {
  const outline = await inSlices(outlining((await withPoints(tracks)).map(track => track.points)));
  const parkIds = [...new Set(tracks.flatMap(track => track.parkId ?? []))];
  return { outline, trailNames: await trailsWalked(outline, parkIds) };
}
