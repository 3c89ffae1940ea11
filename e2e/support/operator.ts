import { recordToJson, signRecord } from "@osf/core/records";
import { crypto } from "@osf/core/testing";
import { expect } from "@playwright/test";
import { readSafetyKey } from "../../apps/cli/src/operator/safetyKey";
import type { Town } from "./town";
import type { SafetyBody, SignedRecord } from "@osf/core/records";

/** Headers for an answer that a test gives in the server's place. */
export const ANY_ORIGIN = { "Access-Control-Allow-Origin": "*" };

/** Signed with the key that the town's phones and server trust. */
export function signSafety(
  town: Town,
  fields: Partial<SafetyBody>,
): Promise<SignedRecord> {
  return signRecord(
    crypto,
    readSafetyKey(town.demo.backend.safetyKeyFile).seed,
    {
      type: "safety",
      action: "hide",
      issuedAt: new Date().toISOString(),
      targetKey: null,
      targetPostId: null,
      ...fields,
    },
  );
}

async function send(town: Town, route: string, body: object): Promise<void> {
  const response = await fetch(town.demo.backend.url + route, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  expect(response.status).toBe(200);
}

/** Up to 100 posts. */
export function upload(town: Town, posts: SignedRecord[]): Promise<void> {
  return send(town, "/posts", { posts: posts.map(recordToJson) });
}

export function publishSafety(town: Town, update: SignedRecord): Promise<void> {
  return send(town, "/safety-updates", { updates: [recordToJson(update)] });
}
