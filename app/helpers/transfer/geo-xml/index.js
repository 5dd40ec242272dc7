import sax from 'sax';
import { TransferError } from 'helpers/transfer/transfer-error';
import { createGpxReader } from './gpx-reader';
import { createKmlReader } from './kml-reader';

/**
 * @typedef {{ lat: number, lon: number, timeMs: ?number, name?: string, description?: string }} GeoPoint
 * @typedef {{ name: string, timeMs?: ?number, segments: GeoPoint[][] }} GeoLine
 * @typedef {{ points: GeoPoint[], lines: GeoLine[], invalidPointCount: number }} GeoContent
 */

const READERS_BY_ROOT = new Map([
  ['gpx', createGpxReader],
  ['kml', createKmlReader],
  ['Document', createKmlReader]
]);

/** sax keeps a bare ampersand or an undefined entity as text, and a long comment or attribute whole. */
const HARMLESS_ERROR_PATTERN = /entity|Max buffer length/;

const removePrefix = qualifiedName => qualifiedName.slice(qualifiedName.indexOf(':') + 1);

/**
 * Returns a streaming parser, `{ write(text), close() }`, that adds one GPX or KML document to `content`.
 * @param {GeoContent} content
 */
export function createGeoXmlParser(content) {
  const parser = sax.parser(true);
  const openNames = [];
  let reader = null;
  let text = '';
  let isClosing = false;
  // The number of open elements inside a description. They are unescaped HTML, and become part of its text.
  let markupDepth = 0;

  function throwForeignFile() {
    throw new TransferError('notGeoFile', 'the file is not GPX, KML or KMZ');
  }

  parser.onopentag = ({ name: qualifiedName, attributes }) => {
    const name = removePrefix(qualifiedName);
    const parentName = openNames[openNames.length - 1];
    if (parentName === 'desc' || parentName === 'description') {
      markupDepth += 1;
      text += `<${name}>`;
      return;
    }
    reader ??= (READERS_BY_ROOT.get(name) ?? throwForeignFile)(content, attributes);
    reader.openElement(name, parentName, attributes);
    openNames.push(name);
    text = '';
  };

  parser.onclosetag = qualifiedName => {
    if (markupDepth > 0) {
      markupDepth -= 1;
      text += `</${removePrefix(qualifiedName)}>`;
    } else {
      reader.closeElement(openNames.pop(), openNames[openNames.length - 1], text.trim());
      text = '';
    }
  };

  parser.ontext = parser.oncdata = part => (text += part);

  parser.onerror = ({ message }) => {
    if (!reader) {
      throwForeignFile();
    }
    // Some devices pad a file after its root element.
    if (openNames.length === 0 || HARMLESS_ERROR_PATTERN.test(message)) {
      parser.resume();
    } else if (isClosing) {
      throw new TransferError('truncatedXml', `the XML is truncated: it ends inside <${openNames.at(-1)}>`);
    } else {
      const line = parser.line + 1;
      const [reason] = message.split('\n');
      throw new TransferError('malformedXml', `the XML is malformed at line ${line}: ${reason}`, { values: { line } });
    }
  };

  return {
    write: chunk => void parser.write(chunk),
    close() {
      isClosing = true;
      reader ? parser.close() : throwForeignFile();
    }
  };
}
