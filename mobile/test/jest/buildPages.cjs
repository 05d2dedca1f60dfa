// The app imports its generated pages, so they are built before any phone test.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

module.exports = async () => {
  execFileSync(process.execPath, [path.join(__dirname, '../../../scripts/build-pages.mjs')], { stdio: 'inherit' });
};
