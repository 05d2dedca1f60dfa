const nodeProject = require('../scripts/jest-node-project.cjs');

module.exports = [
  nodeProject('core', [
    'flatbush',
    'saxen',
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
