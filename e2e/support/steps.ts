import { expect } from "@playwright/test";
import type { Frame, Locator, Page } from "@playwright/test";

/** The app, filling a page or framed on the demo page. */
export type App = Page | Frame;

export function postSaying(app: App, text: string): Locator {
  return app.getByRole("article").filter({ hasText: text, visible: true });
}

export async function openTab(app: App, name: string): Promise<void> {
  await app.getByRole("tab", { name }).click();
}

export async function onboard(app: App, name: string): Promise<void> {
  await app.getByRole("button", { name: "Get started" }).click();
  await app.getByLabel("Display name").fill(name);
  await app.getByRole("button", { name: "Create identity" }).click();
  await app.getByRole("button", { name: "Skip for now" }).click();
  await expect(app.getByRole("heading", { name: "Feed" })).toBeVisible();
}

/** Comes back to the feed afterwards. */
export async function turnOnNearby(app: App): Promise<void> {
  await openTab(app, "Nearby");
  await app.getByRole("switch", { name: "Discovery" }).click();
  await expect(app.getByRole("switch", { name: "Discovery" })).toBeChecked();
  await openTab(app, "Feed");
}
