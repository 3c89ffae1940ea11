import { router } from "expo-router";

/** A screen opened from a link has nothing behind it, so it goes to the feed. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openPost(id: string): void {
  router.push(`/post/${id}`);
}

/** Closes whatever covers the tabs first. */
export function openTab(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}
