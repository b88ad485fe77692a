import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const COLOR_RULES = ['color-contrast', 'link-in-text-block'];
const QUIET_PERIOD_MS = 150;
const SETTLE_TIMEOUT_MS = 2_000;

/** Resolves once the DOM has not changed for QUIET_PERIOD_MS, or after SETTLE_TIMEOUT_MS if it animates endlessly. */
export function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(
    async ({ quietPeriodMs, timeoutMs }) => {
      const startedAt = performance.now();
      let changedAt = startedAt;
      const observer = new MutationObserver(() => (changedAt = performance.now()));
      observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
      while (performance.now() - changedAt < quietPeriodMs && performance.now() - startedAt < timeoutMs)
        await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), quietPeriodMs / 3));
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: SETTLE_TIMEOUT_MS },
  );
}

/** Lists the texts that cross a side or the bottom of the viewport, where no scroll view can reveal them. */
export function findOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('div[dir]')]
      .filter((element) => {
        const { left, right, bottom } = element.getBoundingClientRect();
        let crossesSide = left <= -1 || right >= window.innerWidth + 1;
        let crossesBottom = bottom >= window.innerHeight + 1;
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          const { overflowX, overflowY } = getComputedStyle(parent);
          if (overflowX === 'auto') crossesSide = false;
          if (overflowY === 'auto' && parent.scrollHeight > parent.clientHeight) crossesBottom = false;
        }
        return (crossesSide || crossesBottom) && element.checkVisibility({ opacityProperty: true });
      })
      .map((element) => element.textContent),
  );
}

export async function findAxeViolations(page: Page, scope: 'all' | 'color'): Promise<string[]> {
  // Legacy mode skips the helper page that cross-origin frames would need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (scope === 'all' ? axe : axe.withRules(COLOR_RULES)).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}
