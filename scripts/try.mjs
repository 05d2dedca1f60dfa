// Runs scripts/try from a bundle, since compiling its modules at each start takes several times as long as its work.
import { pathToFileURL } from 'node:url';
import { ensureInstalled, ensureTryBuilt } from './support/prepare.mjs';

ensureInstalled();
await import(pathToFileURL(await ensureTryBuilt()).href);
