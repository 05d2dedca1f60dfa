// Replays a GPX or CSV log through the app's recorder, and prints the figures that it would save.
import { readFile } from 'node:fs/promises';
import { xmlText } from '@guide/core/decoding';
import { replayFixes } from '@guide/core/track';
import { fixesInLog } from './trackLog';

export async function run(args: string[]) {
  if (args.length !== 1) throw new Error('Usage: npm run -s try -- track FILE.gpx|FILE.csv');
  const bytes = await readFile(args[0]).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot read ${args[0]} (${error.code}).`);
  });
  const { distanceM, elapsedS, movingS, climbM, points } = replayFixes(fixesInLog(xmlText(bytes)));
  console.log(
    JSON.stringify({
      distanceM: Number(distanceM.toFixed(1)),
      elapsedS: Math.round(elapsedS),
      movingS: Math.round(movingS),
      climbM: Number(climbM.toFixed(1)),
      points: points.length,
    }),
  );
}
