import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'app/assets/data/licences.json');

/** Returns the licence file of `directory` with its hard line breaks joined for a narrow screen, or null. */
function readLicenceText(directory) {
  const fileName = readdirSync(directory).find(name => /^licen[sc]e/i.test(name));
  if (!fileName) {
    return null;
  }
  const paragraphs = readFileSync(path.join(directory, fileName), 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/(?:\s|-{4,})+/g, ' ').trim()).join('\n\n');
}

/** A package that ships no licence file is credited with its author and its home page. */
function describePackage(name) {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const { license, author, homepage } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const text = readLicenceText(directory) ?? [license, author?.name ?? author, homepage].filter(Boolean).join('\n\n');
  return { name, licence: license, text };
}

const licences = [
  { name: 'Fira Sans', licence: 'OFL-1.1', text: readLicenceText(path.join(ROOT_DIRECTORY, 'app/assets/fonts')) },
  ...Object.keys(dependencies).map(describePackage)
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
