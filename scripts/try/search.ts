// Answers a query a line from standard input with a JSON array of result names, best first.
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { indexPlaces, searchPlaces } from '@guide/core/search';
import { summariseTrails } from '@guide/core/trails';
import { readContentFolder } from '../../backend/src/modules/loading/readContentFolder';

export async function run(args: string[]): Promise<void> {
  const { values } = parseArgs({ args, options: { content: { type: 'string' } } });
  if (!values.content) throw new Error('Usage: npm run -s try -- search --content DIR < queries.txt');
  const { guide, parks, trails, facilities } = await readContentFolder(values.content);
  const index = indexPlaces({
    parks,
    trails: summariseTrails(trails),
    facilities,
    state: guide.state,
    towns: guide.towns,
  });
  for await (const text of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(JSON.stringify(searchPlaces(index, { text }).destinations.map(({ name }) => name.en)));
  }
}
