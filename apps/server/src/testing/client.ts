import { toHex } from "@osf/core/bytes";
import { recordFromJson, recordToJson } from "@osf/core/records";
import { crypto } from "@osf/core/testing";
import type { RecordJson, SignedRecord } from "@osf/core/records";
import type { UploadResult } from "@osf/core/sync/wire";
import type { Author } from "@osf/core/testing";

interface FeedPage {
  posts: RecordJson[];
  records: RecordJson[];
  nextCursor: string | null;
}

export const idOfJson = (json: RecordJson) =>
  toHex(crypto.sha256(recordFromJson(json).signed));

/** Speaks to a server over plain HTTP, with none of the app's code. */
export class Client {
  constructor(readonly url: string) {}

  async call<Json>(
    route: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const [method, path] = route.split(" ");
    const raw = typeof body === "string" || body instanceof Uint8Array;
    const response = await fetch(this.url + path, {
      method,
      headers,
      body: raw ? (body as string) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get("content-type")?.includes("json");
    const json = (isJson ? JSON.parse(bytes.toString()) : undefined) as Json;
    return { status: response.status, headers: response.headers, bytes, json };
  }

  async status(route: string, body?: unknown): Promise<number> {
    return (await this.call(route, body)).status;
  }

  async upload(posts: SignedRecord[], records: SignedRecord[] = []) {
    const { json } = await this.call<{ results: UploadResult[] }>(
      "POST /posts",
      {
        posts: posts.map(recordToJson),
        records: records.map(recordToJson),
      },
    );
    return json.results;
  }

  async publish(...updates: SignedRecord[]) {
    const { json } = await this.call<{ results: UploadResult[] }>(
      "POST /safety-updates",
      { updates: updates.map(recordToJson) },
    );
    return json.results;
  }

  async page(cursor: string | null = null, room = ""): Promise<FeedPage> {
    return (
      await this.call<FeedPage>(`GET /feed?cursor=${cursor ?? ""}&room=${room}`)
    ).json;
  }

  async feedIds(room?: string): Promise<string[]> {
    const ids: string[] = [];
    let cursor: string | null = null;
    do {
      const page: FeedPage = await this.page(cursor, room);
      ids.push(...page.posts.map(idOfJson));
      cursor = page.nextCursor;
    } while (cursor);
    return ids;
  }

  async proof(author: Author, fields: object = {}) {
    const { json } = await this.call<{ challenge: string }>(
      "POST /auth/challenge",
    );
    const record = author.sign({
      type: "auth",
      authorKey: author.publicKey,
      challenge: json.challenge,
      origin: this.url,
      ...fields,
    });
    return { publicKey: author.publicKey, ...recordToJson(record) };
  }

  async link(author: Author) {
    const { json } = await this.call<{ accountId: string; token: string }>(
      "POST /auth/link",
      await this.proof(author),
    );
    return { ...json, headers: { Authorization: `Bearer ${json.token}` } };
  }
}
