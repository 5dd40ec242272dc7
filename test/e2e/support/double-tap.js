import { expect } from '@playwright/test';

/** Resolves to a description of each control that a second tap would reach, at several delays after the next click. */
function watchSecondTap() {
  const delaysMs = [0, 120, 300];
  return new Promise(resolve => {
    function handleClick({ clientX, clientY }) {
      const describeTarget = () => {
        const target = document.elementFromPoint(clientX, clientY);
        const isBlocked = target.closest(
          '[data-testid="pressed-area"], [data-testid="changed-area"], [role="tablist"]:has([aria-disabled="true"])'
        );
        return isBlocked ? [] : [target.outerHTML.slice(0, 300)];
      };
      // These timers start before the app's own, so they fire first however busy the page is.
      const samples = delaysMs.map(delayMs => new Promise(done => setTimeout(() => done(describeTarget()), delayMs)));
      resolve(Promise.all(samples).then(targets => targets.flat()));
    }
    document.addEventListener('click', handleClick, { capture: true, once: true });
  });
}

/** Presses `locator`, and expects that nothing would take a second tap at that point. */
export async function pressAndCheckSecondTap(locator) {
  const page = locator.page();
  await locator.click({ trial: true });
  const targets = page.evaluate(watchSecondTap);
  await locator.click();
  expect.soft(await targets, `second tap on ${locator}`).toEqual([]);
}
