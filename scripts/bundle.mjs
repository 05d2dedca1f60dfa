// Builds the release bundles for iOS and Android.
import { PLATFORMS, bundleFor } from './support/phoneBundle.mjs';
import { ensureInstalled } from './support/prepare.mjs';

ensureInstalled();
for (const platform of PLATFORMS) bundleFor(platform);
