const SCALED_PROPERTIES = ['font-size', 'line-height'];
const INLINE_SIZES_PX = Array.from({ length: 50 }, (_, index) => index + 10);

function createScaleRules(scale) {
  const classRules = [...document.getElementById('react-native-stylesheet').sheet.cssRules];
  return SCALED_PROPERTIES.flatMap(property => {
    const createRule = (selector, sizePx) =>
      `#phone ${selector}:not([aria-hidden]) { ${property}: ${sizePx * scale}px !important }`;
    return [
      ...classRules
        .filter(rule => rule.selectorText?.startsWith('.r-') && rule.style.getPropertyValue(property).endsWith('px'))
        .map(rule => createRule(rule.selectorText, parseFloat(rule.style.getPropertyValue(property)))),
      ...INLINE_SIZES_PX.map(sizePx => createRule(`[style*="${property}: ${sizePx}px"]`, sizePx))
    ];
  });
}

/** Simulates the system font scale, which react-native-web lacks. Icons keep their size, as on the phone. */
export function connectTextScale(deviceState) {
  const styleElement = document.head.appendChild(document.createElement('style'));
  function applyScale(scale) {
    styleElement.textContent = scale === 1 ? '' : createScaleRules(scale).join('\n');
  }
  applyScale(deviceState.get('textScale', 1));
  deviceState.subscribe('textScale', applyScale);
}
