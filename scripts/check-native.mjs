// Checks all that can be checked about the phone apps without their SDKs. Name some checks to run only those.
import { checkBundles } from './native-checks/bundles.mjs';
import { checkAutolinking, checkCodegen, checkPatches } from './native-checks/libraries.mjs';
import { checkPermissions } from './native-checks/permissions.mjs';
import { checkProjects } from './native-checks/projects.mjs';

/** Each gives a list of faults. */
const CHECKS = {
  patches: checkPatches,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  projects: checkProjects,
  permissions: checkPermissions,
  bundles: checkBundles,
};

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(CHECKS)) {
  let faults;
  try {
    faults =
      name in CHECKS ? CHECKS[name]() : [`There is no such check. Choose from ${Object.keys(CHECKS).join(', ')}.`];
  } catch (error) {
    faults = [error.message];
  }
  console.log(`${faults.length > 0 ? 'FAIL' : 'ok  '} ${name}`);
  for (const fault of faults) console.log(`     ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}
