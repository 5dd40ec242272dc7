import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { parse as parseOpenStepPlist } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import { listFiles, parseXml, readText } from './project-files';

registerDynamicLanguage({ kotlin, swift });

/** Tree-sitter reports an unexpected token as an ERROR node and a missing token as an empty leaf. */
function findInvalidNode(node) {
  const isInvalid = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid ? node : node.children().map(findInvalidNode).find(Boolean);
}

function assertValidSource(language, text) {
  const node = findInvalidNode(parse(language, text).root());
  if (node) {
    throw new SyntaxError(`syntax error on line ${node.range().start.line + 1}`);
  }
}

/** A .strings file is the body of an OpenStep dictionary, the format of project.pbxproj. */
export const parseStrings = text => parseOpenStepPlist(`{${text}}`);

/** `parsePlist` alone tolerates some malformed XML. */
const parseXmlPlist = text => parseXml(text) && parsePlist(text);

const PARSERS_BY_EXTENSION = {
  '.entitlements': parseXmlPlist,
  '.json': JSON.parse,
  '.kt': text => assertValidSource('kotlin', text),
  '.pbxproj': parseOpenStepPlist,
  '.plist': parseXmlPlist,
  '.storyboard': parseXml,
  '.strings': parseStrings,
  '.swift': text => assertValidSource('swift', text),
  '.xcprivacy': parseXmlPlist,
  '.xcscheme': parseXml,
  '.xml': parseXml
};

/** Finds syntax errors, not type errors. */
export function checkSyntax() {
  return ['android', 'ios'].flatMap(listFiles).flatMap(filePath => {
    try {
      PARSERS_BY_EXTENSION[path.extname(filePath)]?.(readText(filePath));
      return [];
    } catch (error) {
      return `${filePath}: ${error.message}`;
    }
  });
}
