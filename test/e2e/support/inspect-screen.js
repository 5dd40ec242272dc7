import AxeBuilder from '@axe-core/playwright';

/** Returns each text that is wider than its box or the screen, or that is still a translation key. */
function listFaultyTexts(screen) {
  const elements = [...screen.querySelectorAll('[dir="auto"]:not([aria-hidden], input, textarea)')];
  return elements
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      const isEllipsized = getComputedStyle(element).textOverflow === 'ellipsis';
      const isClipped =
        left < 0 || right > window.innerWidth || (!isEllipsized && element.scrollWidth > element.clientWidth + 1);
      return isClipped || /^[a-z]\w+(\.[a-z]\w+)+$|\{\{|undefined|NaN/.test(element.textContent);
    })
    .map(element => `text: ${element.textContent}`);
}

/** Resolves to the faulty texts and serious accessibility violations of the visible screen. */
export async function inspectScreen(page, app) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().include('#phone').analyze();
  const seriousViolations = violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .flatMap(violation => violation.nodes.map(node => `${violation.id}: ${node.html}`));
  return [...(await app.screen.evaluate(listFaultyTexts)), ...seriousViolations];
}
