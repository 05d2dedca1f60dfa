// Builds dist/: the command and the browser app.
import { ensureBrowserAppBuilt, ensureServerBuilt } from './support/prepare.mjs';

await ensureServerBuilt();
await ensureBrowserAppBuilt();
