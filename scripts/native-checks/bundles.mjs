// The release bundles compile, hold no browser or test code, use nothing that Hermes lacks, and cannot call other hosts.
import ts from 'typescript';
import { PLATFORMS, bundleFor } from '../support/phoneBundle.mjs';

const NOT_FOR_PHONES =
  /\.(web|test)\.tsx?$|\/mobile\/(web|test)\/|node_modules\/(react-dom|react-native-web|leaflet|@sqlite\.org)\//;

/** Globals and members that are absent from Hermes or React Native, or that not every version of them has. */
const GLOBALS =
  'Buffer DOMParser TextDecoder Temporal WebAssembly crypto document indexedDB localStorage structuredClone'.split(' ');
const METHODS = 'toSorted toReversed toSpliced isWellFormed toWellFormed formatRange'.split(' ');
const MEMBERS = [
  ...'PluralRules RelativeTimeFormat ListFormat Segmenter DisplayNames DurationFormat Locale supportedValuesOf'
    .split(' ')
    .map(name => `Intl.${name}`),
  ...'AbortSignal.timeout AbortSignal.any Array.fromAsync Map.groupBy Object.groupBy URL.canParse URL.parse'.split(' '),
  ...'graphemes minGraphemes maxGraphemes words minWords maxWords'.split(' ').map(name => `v.${name}`),
];
const SUSPECT = new RegExp(`\\b(${[...GLOBALS, ...METHODS, ...MEMBERS].join('|')})\\b`);

/** Libraries that were read and found to test for these first, or to use them only on paths that phones never take. */
const REVIEWED = {
  // It has its own decoders, and takes the engine's only where it finds them.
  '@exodus/bytes': ['TextDecoder', 'isWellFormed', 'toWellFormed'],
  // Plurals fall back to one and other, which suits both languages. The rest are formatters that no string uses.
  i18next: ['Intl.PluralRules', 'Intl.RelativeTimeFormat', 'Intl.ListFormat', 'Intl.Locale'],
  'react-native-paper': ['document'],
  // The first is only in the actions listed above, which the app may not use.
  valibot: ['Intl.Segmenter', 'URL.canParse'],
};

/** A library that opens connections of its own could call any host. */
const CONNECTS =
  /\bnew (XMLHttpRequest|WebSocket|EventSource)\b|(?<![\w.])fetch\((?![\w, ]*\) \{)|(global|globalThis|window|self)\.fetch\b|\.sendBeacon\(/;
const MAY_CONNECT = [
  // Given our server's address, in services/serverClient.ts.
  'axios',
  // Its check of the internet is switched off, in device/network.ts.
  '@react-native-community/netinfo',
  // Only for a <Form action> and an <SvgUri>, which the app does not use.
  'react-hook-form',
  'react-native-svg',
  // React Native's own fetch.
  'whatwg-fetch',
];
const withoutComments = text => text.replace(/\/\*[\s\S]*?\*\/|^\s*\/\/.*/gm, '');

/** The listed names that a file uses without declaring them itself or testing them with typeof. */
function lackingIn({ file, text }) {
  if (!SUSPECT.test(text)) return [];
  const [used, safe] = [new Set(), new Set()];
  const visit = node => {
    const { parent } = node;
    if (ts.isTypeNode(node) && !ts.isExpressionWithTypeArguments(node)) return;
    if (ts.isTypeOfExpression(node)) safe.add(node.expression.getText());
    if (ts.isPropertyAccessExpression(node)) {
      if (METHODS.includes(node.name.text)) used.add(node.name.text);
      if (ts.isIdentifier(node.expression) && MEMBERS.includes(node.getText())) used.add(node.getText());
    }
    if (ts.isIdentifier(node) && GLOBALS.includes(node.text)) {
      const declares =
        ts.isVariableDeclaration(parent) ||
        ts.isParameter(parent) ||
        ts.isBindingElement(parent) ||
        ts.isImportSpecifier(parent);
      if (parent.name !== node) used.add(node.text);
      else if (declares) safe.add(node.text);
    }
    ts.forEachChild(node, visit);
  };
  visit(ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true));
  return [...used].filter(name => !safe.has(name));
}

function faultsOf(source) {
  const { file } = source;
  if (NOT_FOR_PHONES.test(file)) return [`${file} is in a phone bundle.`];
  const library = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1];
  // React Native is written for Hermes.
  if (library === 'react-native' || file.endsWith('.json')) return [];
  if (!MAY_CONNECT.includes(library) && CONNECTS.test(withoutComments(source.text)))
    return [`${file} opens connections of its own.`];
  return lackingIn(source)
    .filter(name => !REVIEWED[library]?.includes(name))
    .map(name => `${file} uses ${name}, which Hermes lacks.`);
}

export function checkBundles() {
  const sources = new Map(PLATFORMS.flatMap(bundleFor).map(source => [source.file, source]));
  return [...sources.values()].flatMap(faultsOf);
}
