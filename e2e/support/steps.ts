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

export async function startPost(app: App, text: string): Promise<void> {
  await app.getByRole("button", { name: "Write a post" }).click();
  await app.getByLabel("Post text").fill(text);
}

/** Hands a file to Compose, without waiting for what becomes of it. */
export async function pickPhoto(
  app: App,
  buffer: Buffer,
  button = "Add a photo",
): Promise<void> {
  const page = "page" in app ? app.page() : app;
  const chooser = page.waitForEvent("filechooser");
  await app.getByRole("button", { name: button }).click();
  await (
    await chooser
  ).setFiles({ name: "IMG.jpg", mimeType: "image/jpeg", buffer });
}

export async function signAndPublish(app: App): Promise<void> {
  await app.getByRole("button", { name: "Sign & Publish" }).click();
  await app.getByRole("button", { name: "Publish", exact: true }).click();
  await expect(app.getByLabel("Post text")).toBeHidden();
}

/** From the feed, and back to it. */
export async function publish(
  app: App,
  text: string,
  { photo, source }: { photo?: Buffer; source?: string } = {},
): Promise<void> {
  await startPost(app, text);
  if (photo) {
    await pickPhoto(app, photo);
    await app.getByRole("button", { name: "Remove the photo" }).waitFor();
  }
  if (source) {
    await app.getByRole("button", { name: "Add a source" }).click();
    await app.getByRole("textbox", { name: "Source" }).fill(source);
  }
  await signAndPublish(app);
}

export function photoIn(post: Locator): Locator {
  return post.getByRole("img", { name: "Photo attached to the post" });
}

/** The visible button whose name begins with these words. */
export function buttonStarting(app: App, words: string): Locator {
  return app
    .getByRole("button", { name: new RegExp(`^${words}\\b`) })
    .filter({ visible: true });
}

export function globalSegment(app: App): Locator {
  return app.getByRole("radio", { name: "Global" });
}
