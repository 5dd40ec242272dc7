import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'app/assets/data/licences.json');

/** For packages whose manifest names no licence, the one in their licence file. */
const UNDECLARED_LICENCES = { suncalc: 'BSD-2-Clause' };

/** Returns the text of a licence file with its hard line breaks joined for a narrow screen. */
function readLicenceText(relativePath) {
  const paragraphs = readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/(?:\s|-{4,})+/g, ' ').trim()).join('\n\n');
}

/** A package that ships no licence file is credited with its author and its home page. */
function describePackage(name) {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const { license, author, homepage } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory).find(entryName => /^licen[sc]e/i.test(entryName));
  const text = fileName
    ? readLicenceText(path.join('node_modules', name, fileName))
    : [license, author?.name ?? author, homepage].filter(Boolean).join('\n\n');
  return { name, licence: license ?? UNDECLARED_LICENCES[name], text };
}

const describeFont = (name, licencePath) => ({ name, licence: 'OFL-1.1', text: readLicenceText(licencePath) });

function describeApacheAsset(name, notice) {
  return { name, licence: 'Apache-2.0', text: `${notice}\n\n${readLicenceText('tools/apache-2.0.txt')}` };
}

const licences = [
  describeApacheAsset(
    'EfficientNetV2-S',
    'timm/tf_efficientnetv2_s.in21k, trained by the authors of EfficientNetV2 and ported by Ross Wightman. ' +
      'Modified for Baravik: converted to TensorFlow Lite, with new pooling and a new classification head.'
  ),
  describeFont('Fira Sans', 'app/assets/fonts/LICENSE'),
  describeFont('Noto Sans', 'app/assets/glyphs/LICENSE'),
  describeApacheAsset('Material Design Icons', 'The icon font of @mdi/font, by the Pictogrammers icon group.'),
  ...Object.keys(dependencies).map(describePackage)
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
