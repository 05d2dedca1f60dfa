const nodeProject = require('../scripts/jest-node-project.cjs');

// prettier-ignore
const esModules = [
  'jose', 'geotiff', 'geotiff-geokeys-to-proj4', 'quick-lru', 'd3-[a-z-]+', 'internmap', 'shpjs', 'but-unzip', 'parsedbf',
  'flatbush', 'flatqueue', 'supercluster', 'kdbush', 'tinyqueue', 'thumbhash', 'suncalc', 'nanoid', 'cookie', 'content-disposition', 'saxen',
];

module.exports = [nodeProject('backend', esModules)];
