import fs from 'node:fs';
import path from 'node:path';
import { RESOURCE_FILES } from './resources';

const readSources = (directory, isSource) =>
  fs
    .readdirSync(directory, { recursive: true })
    .filter(isSource)
    .map(name => fs.readFileSync(path.join(directory, name), 'utf8'))
    .join('\n');

const appSource = readSources(
  'src',
  name => name.endsWith('.js') && !name.endsWith('.test.js'),
);
const serverSource = readSources(
  'server/internal',
  name => name.endsWith('.go') && !name.endsWith('_test.go'),
);

const listEntries = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listEntries(value, `${prefix}${name}.`),
  );

const englishEntries = RESOURCE_FILES.en.flatMap(file => listEntries(file));
const spanishEntries = RESOURCE_FILES.es.flatMap(file => listEntries(file));
const keys = englishEntries.map(([key]) => key.replace(/_(one|other)$/, ''));
const namespaces = new Set(keys.map(key => key.split('.')[0]));

const listMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

// A key is written whole, as in t('cases.title'), or as a template, as in t(`docTypes.${docType}`).
const templatePatterns = listMatches(
  appSource,
  /`(\w+\.[\w.]*\$\{[^`]*)`/g,
).map(template => new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+')}$`));

const isUsed = key => {
  const [namespace, code] = key.split('.');
  if (namespace === 'errors' || namespace === 'fieldErrors') {
    return (
      appSource.includes(`'${code}'`) || serverSource.includes(`"${code}"`)
    );
  }
  return (
    appSource.includes(`'${key}'`) ||
    appSource.includes(`"${key}"`) ||
    templatePatterns.some(pattern => pattern.test(key))
  );
};

const getPlaceholdersByKey = entries =>
  Object.fromEntries(
    entries.map(([key, text]) => [
      key,
      listMatches(text, /\{\{(\w+)\}\}/g).sort(),
    ]),
  );

test('Spanish has the keys and placeholders of English', () => {
  expect(getPlaceholdersByKey(spanishEntries)).toEqual(
    getPlaceholdersByKey(englishEntries),
  );
});

test('no two files define the same key', () => {
  const definedKeys = englishEntries.map(([key]) => key);
  expect(
    definedKeys.filter((key, index) => definedKeys.indexOf(key) !== index),
  ).toEqual([]);
});

test('every key in the source is defined', () => {
  const literalKeys = listMatches(
    appSource,
    /(?:\bt\(\s*|Key: )'(\w+\.[\w.]+)'/g,
  );
  const namespacedLiterals = listMatches(appSource, /'(\w+\.[\w.]+)'/g).filter(
    literal => namespaces.has(literal.split('.')[0]),
  );
  expect(
    [...literalKeys, ...namespacedLiterals].filter(key => !keys.includes(key)),
  ).toEqual([]);
});

test('every defined key is used', () => {
  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});
