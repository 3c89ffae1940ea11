import { join } from "node:path";
import { buildSync } from "esbuild";
import type * as InPage from "./inPage";
import type { JSHandle, Page } from "@playwright/test";

let script: string | undefined;

/** Loads `inPage.ts` into a page. */
export function toolsIn(page: Page): Promise<JSHandle<typeof InPage>> {
  script ??= buildSync({
    entryPoints: [join(__dirname, "inPage.ts")],
    bundle: true,
    globalName: "tools",
    write: false,
  }).outputFiles[0]!.text;
  return page.evaluateHandle(`(() => {${script}; return tools})()`);
}
