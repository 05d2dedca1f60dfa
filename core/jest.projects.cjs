const nodeProject = require('../scripts/jest-node-project.cjs');

module.exports = [
  nodeProject('core', [
    'flatbush',
    'flatqueue',
    'supercluster',
    'kdbush',
    'tinyqueue',
    'thumbhash',
    'suncalc',
    'nanoid',
    'pure-rand',
  ]),
];
