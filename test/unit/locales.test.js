import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, types } from '@babel/core';
import { resources } from 'locales';

const APP_DIRECTORY = path.join(__dirname, '../../app');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const KEY_PATTERN = /^\w+\.[\w.-]*$/;

/** Returns `[{ key, pluralForm, text }]`; `key` has no plural suffix. */
function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? {
          key: prefix + name.replace(PLURAL_SUFFIX_PATTERN, ''),
          pluralForm: PLURAL_SUFFIX_PATTERN.exec(name)?.[1],
          text: value
        }
      : flattenMessages(value, `${prefix}${name}.`)
  );
}

/** Returns `{ text, matchesKey }` for a string or template literal that is shaped like a key, or null. */
function parseKeyReference(node) {
  const literalParts = types.isTemplateLiteral(node) ? node.quasis.map(quasi => quasi.value.cooked) : [node.value];
  if (!(types.isStringLiteral(node) || types.isTemplateLiteral(node)) || !KEY_PATTERN.test(literalParts[0])) {
    return null;
  }
  const pattern = new RegExp(`^${literalParts.map(part => part.replace(/\W/g, '\\$&')).join('[^.]+')}$`);
  return { text: literalParts.join('*'), matchesKey: key => pattern.test(key) };
}

/** Returns the argument of a `t` or `showMessage` call that holds its key. */
function getKeyArgument(node) {
  const calleeName = types.isCallExpression(node) && (node.callee.property ?? node.callee).name;
  return ['t', 'showMessage'].includes(calleeName) ? node.arguments[0] : null;
}

function collectFromNodes(rootNodes, selectValue) {
  const values = [];
  rootNodes.forEach(rootNode => types.traverseFast(rootNode, node => void values.push(selectValue(node))));
  return values.filter(Boolean);
}

function parseAppSources() {
  const options = { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } };
  return readdirSync(APP_DIRECTORY, { recursive: true })
    .filter(filePath => filePath.endsWith('.js'))
    .map(filePath => parseSync(readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8'), options));
}

const listDistinct = values => [...new Set(values)].sort();
const listInterpolations = text => listDistinct(text.match(/{{.*?}}/g) ?? []);

const languages = Object.keys(resources);
const messagesByLanguage = Object.fromEntries(
  languages.map(language => [language, flattenMessages(resources[language].translation)])
);
const allMessages = Object.values(messagesByLanguage).flat();
const allKeys = listDistinct(allMessages.map(message => message.key));

describe.each(languages)('%s messages', language => {
  const messages = messagesByLanguage[language];

  it('has a non-empty text for each key of the other languages', () => {
    const translatedKeys = new Set(messages.filter(message => message.text.trim()).map(message => message.key));
    expect(allKeys.filter(key => !translatedKeys.has(key))).toEqual([]);
  });

  it('has exactly the plural forms of the language for each plural key', () => {
    const listPluralMessages = list => list.filter(message => message.pluralForm);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedNames = listPluralMessages(allMessages).flatMap(({ key }) =>
      pluralCategories.map(pluralForm => `${key}_${pluralForm}`)
    );
    const actualNames = listPluralMessages(messages).map(({ key, pluralForm }) => `${key}_${pluralForm}`);
    expect(listDistinct(actualNames)).toEqual(listDistinct(expectedNames));
  });

  it('interpolates the same values as the other languages', () => {
    // A plural form may leave the number out, as in "one find".
    const listValues = ({ text, pluralForm }) => listInterpolations(pluralForm ? `${text}{{count}}` : text).join();
    const expectedValuesByKey = new Map(allMessages.map(message => [message.key, listValues(message)]));
    expect(messages.filter(message => listValues(message) !== expectedValuesByKey.get(message.key))).toEqual([]);
  });

  it('uses no letter of another alphabet', () => {
    const foreignLetterPattern = { ru: /[іў]/i, be: /[ищъ]|[а-яў]i|i[а-яў]/i, en: /[а-яёіў]/i }[language];
    expect(messages.filter(message => foreignLetterPattern.test(message.text))).toEqual([]);
  });
});

describe('keys in the source code', () => {
  const sourceFiles = parseAppSources();
  const references = collectFromNodes(sourceFiles, parseKeyReference);

  it('defines each key that the source code names', () => {
    // Outside a translation call, a literal counts as a key when it starts with a top-level key and is no file name.
    const topLevelKeys = new Set(allKeys.map(key => key.split('.')[0]));
    const keyReferences = [
      ...collectFromNodes(collectFromNodes(sourceFiles, getKeyArgument), parseKeyReference),
      ...references.filter(({ text }) => topLevelKeys.has(text.split('.')[0]) && !/\.(db|json|tflite)$/.test(text))
    ];
    const missingReferences = keyReferences.filter(reference => !allKeys.some(reference.matchesKey));
    expect(listDistinct(missingReferences.map(reference => reference.text))).toEqual([]);
  });

  it('has no unused key', () => {
    expect(allKeys.filter(key => !references.some(reference => reference.matchesKey(key)))).toEqual([]);
  });
});
