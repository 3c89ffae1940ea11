import type { Settings } from "./build";

/** The demo writes its own server and safety key into the page. */
export function loadSettings(): Settings {
  const tag = document.querySelector<HTMLMetaElement>("meta[name=osf-demo]");
  if (!tag) throw new Error("The web build runs inside `osf demo` only.");
  return JSON.parse(decodeURIComponent(tag.content)) as Settings;
}
