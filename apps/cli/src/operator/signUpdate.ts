import { createInterface } from "node:readline";
import { Failure } from "@osf/core/failure";
import {
  createGate,
  fingerprintOf,
  recordToJson,
  signRecord,
} from "@osf/core/records";
import { crypto } from "@osf/node-crypto";
import { print, say } from "../terminal";
import { readRecordFile } from "./recordFile";
import { readSafetyKey } from "./safetyKey";
import type { SafetyBody } from "@osf/core/records";

export const EFFECTS: Record<SafetyBody["action"], string> = {
  hide: "leaves feeds and stops travelling; a later warn eases this",
  warn: "is shown behind a warning",
  revoke_key: "is hidden for good; this cannot be undone",
};

interface SignOptions {
  key: string;
  action: SafetyBody["action"];
  post?: string;
  author?: string;
  show?: string;
  yes?: boolean;
}

const POSTS_SHOWN = 3;

async function showPosts(path: string, { post, author }: SignOptions) {
  const records = readRecordFile(path).map(({ record }) => record);
  const targets = new Map<string, string>();
  for (const result of await createGate(crypto, []).check(records)) {
    if (!result.ok || result.kind !== "post") continue;
    if (result.id === post || result.body.authorKey === author)
      targets.set(result.id, result.body.text);
  }
  if (targets.size === 0)
    throw new Failure(
      "target_not_found",
      `${path} holds no signed post that this would affect.`,
    );
  for (const text of [...targets.values()].slice(0, POSTS_SHOWN))
    say(`Text:   ${text}`);
}

async function confirmed(): Promise<boolean> {
  process.stderr.write("Sign this? [y/N] ");
  for await (const line of createInterface({ input: process.stdin })) {
    process.stdin.destroy();
    return /^y(es)?$/i.test(line.trim());
  }
  return false;
}

/** Uses no network. Prints the signed update as one line of JSON. */
export async function signUpdate(options: SignOptions): Promise<void> {
  const { action, author, post } = options;
  if (!author && (!post || action === "revoke_key")) {
    throw new Failure(
      "no_target",
      `${action} needs ${action === "revoke_key" ? "" : "--post or "}--author.`,
    );
  }
  const { seed } = readSafetyKey(options.key);

  say(`Action: ${action} (the target ${EFFECTS[action]})`);
  say(
    author
      ? `Target: every post by key ${author} (${fingerprintOf(crypto, author)})`
      : `Target: post ${post}`,
  );
  if (options.show) await showPosts(options.show, options);
  if (!options.yes && !(await confirmed()))
    throw new Failure("not_confirmed", "Not confirmed, so nothing was signed.");

  const record = await signRecord(crypto, seed, {
    type: "safety",
    action,
    issuedAt: new Date().toISOString(),
    targetKey: author ?? null,
    targetPostId: post ?? null,
  });
  await print(JSON.stringify(recordToJson(record)));
}
