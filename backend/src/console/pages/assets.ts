// The console's styles and scripts, and Leaflet.
import { readFile } from 'node:fs/promises';
import { notFound } from '../../errors';
import { sendIfChanged, type Api } from '../../http';
import { assetPath } from '../../paths';
import { packageFile } from './mapData';

const LEAFLET_FILES = new Map([
  ['leaflet.css', 'leaflet/dist/leaflet.css'],
  ['leaflet.js', 'leaflet/dist/leaflet.js'],
]);

export function addAssets(api: Api) {
  api.get('/console/assets/:name', async (request, reply) => {
    const { name } = request.params as { name: string };
    const [, type] = /^\w+\.(css|js)$/.exec(name) ?? [];
    const packaged = LEAFLET_FILES.get(name);
    const path = packaged ? packageFile(packaged) : assetPath(`console/assets/${name}`);
    const text = type && (await readFile(path, 'utf8').catch(() => null));
    if (!text) throw notFound('file');
    reply.type(`text/${type === 'js' ? 'javascript' : 'css'}; charset=utf-8`).header('cache-control', 'no-cache');
    return sendIfChanged(request, reply, text);
  });
}
