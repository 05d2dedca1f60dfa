// A content folder of two parks that loads in a moment, for tests that change what the server publishes.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { useServer } from './server';

const HEADERS = {
  parks: 'id,name,lat,lng,reservation_url',
  advisories: 'id,park_id,severity,starts_at,ends_at,title,body',
  events: 'id,park_id,starts_at,ends_at,all_day,title',
  news: 'id,published_at,title,body',
  weather: 'park_id,temp_c,condition,wind_kph,fetched_at',
};
const PARKS = ['alder,Alder Flats,40,-77,https://reserve.example.org/alder', 'birch,Birch Knob,40.5,-77,'];

export function useSmallGuide() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'guide-content-'));
  function write(tables: Partial<Record<keyof typeof HEADERS, string[]>>) {
    for (const [name, header] of Object.entries(HEADERS))
      fs.writeFileSync(`${folder}/${name}.csv`, [header, ...({ parks: PARKS, ...tables }[name] ?? [])].join('\n'));
  }
  fs.writeFileSync(
    `${folder}/guide.json`,
    '{"name":"Small guide","state":"PA","timeZone":"America/New_York","sample":true}',
  );
  write({});
  const server = useServer(folder, { afresh: true });
  afterAll(() => fs.rmSync(folder, { recursive: true }));
  return {
    ...server,
    /** Loads these CSV rows in place of the last ones. */
    async publish(tables: Parameters<typeof write>[0]) {
      write(tables);
      await server.command('load', folder);
    },
  };
}
