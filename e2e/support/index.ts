import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { Town } from "./town";
import type { BrowserPhone } from "./browserPhone";
import type { Page } from "@playwright/test";

export * from "./steps";
export { expect };
export type { BrowserPhone, Town };

export const test = base.extend<{ town: Town; phone: BrowserPhone }>({
  async town({ browser }, use) {
    const town = await Town.start(browser);
    await use(town);
    await town.close();
    expect(town.faults).toEqual([]);
  },
  /** Onboarded as Ana, offline, and open at the feed. */
  phone: async ({ town }, use) => use(await town.addPhone({ name: "Ana" })),
});

/** Fails on any axe violation in what the page shows now. */
export async function expectAccessible(
  page: Page,
  { without }: { without?: string } = {},
): Promise<void> {
  // Text that is still fading in has no contrast to speak of.
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations !== Infinity)
        .map(({ finished }) => finished),
    ),
  );
  const axe = new AxeBuilder({ page });
  const { violations } = await (without ? axe.exclude(without) : axe).analyze();
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    ),
  ).toEqual([]);
}
