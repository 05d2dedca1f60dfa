const nodeProject = require('../scripts/jest-node-project.cjs');

// prettier-ignore
const esModules = [
  'jose', 'geotiff', 'geotiff-geokeys-to-proj4', 'quick-lru', 'd3-[a-z-]+', 'internmap', 'shpjs', 'but-unzip', 'parsedbf',
  'flatbush', 'flatqueue', 'supercluster', 'kdbush', 'tinyqueue', 'thumbhash', 'suncalc', 'nanoid', 'cookie', 'content-disposition', 'saxen', '@fastify/cookie',
];

/** The CommonJS build of shpjs runs only in browsers, and its unzipper has none. */
const moduleNameMapper = {
  '^shpjs$': '<rootDir>/../node_modules/shpjs/lib/index.js',
  '^but-unzip$': '<rootDir>/../node_modules/but-unzip/index.node.min.mjs',
};

module.exports = [{ ...nodeProject('backend', esModules), moduleNameMapper }];
