import sax from 'sax';

const BLOCK_TAGS = 'blockquote|br|center|dd|div|dl|dt|h[1-6]|hr|li|ol|p|pre|table|tr|ul';
const INLINE_TAGS = 'a|b|big|body|code|em|font|head|html|i|img|meta|small|span|strong|sub|sup|tbody|thead|title|u';
const TAG_PATTERN = new RegExp(
  `<(/?)(?:(script|style)|(${BLOCK_TAGS})|(td|th)|${INLINE_TAGS})(?:[\\s/][^<>]*)?>`,
  'gi'
);

function decodeEntity(entity, name) {
  const value = name.startsWith('#') ? Number(name.replace('#', '0')) : sax.ENTITIES[name];
  if (typeof value === 'string') {
    return value;
  }
  return value > 0 && value <= 0x10ffff ? String.fromCodePoint(value) : entity;
}

/** Returns the plain text of a description that may be HTML. Angle brackets that are no HTML tag stay. */
export function convertHtmlToText(html) {
  let text = '';
  let startIndex = 0;
  let isHidden = false;
  for (const { 0: tag, 1: slash, 2: hiddenTag, 3: blockTag, 4: cellTag, index } of html.matchAll(TAG_PATTERN)) {
    text += isHidden ? '' : html.slice(startIndex, index) + (blockTag ? '\n' : '') + (cellTag ? ' ' : '');
    isHidden = hiddenTag ? !slash : isHidden;
    startIndex = index + tag.length;
  }
  text = (text + html.slice(startIndex)).replace(/&(#?\w+);/g, decodeEntity);
  return startIndex === 0 ? text : text.replace(/\s+/g, space => (space.includes('\n') ? '\n' : ' ')).trim();
}
