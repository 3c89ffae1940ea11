import { attachablePhotoSize, PHOTO_LIMITS } from "../photos";
import { recordToJson } from "../records";
import { failedWith } from "./failures";
import {
  challengeSchema,
  doneSchema,
  feedPageSchema,
  onePostSchema,
  resultsSchema,
  roomsPageSchema,
  safetyPageSchema,
  sessionSchema,
  storedPhotoSchema,
} from "./wire";
import type { SignedRecord } from "../records";
import type { Http } from "./http";
import type { ReportBody, UploadResult } from "./wire";

export interface Outgoing {
  id: string;
  record: SignedRecord;
}

function resultsFor(sent: readonly Outgoing[]) {
  return resultsSchema.refine(
    ({ results }) =>
      results.length === sent.length &&
      results.every(({ id }, i) => id === sent[i]!.id),
  );
}

function toJson(sent: readonly Outgoing[]) {
  return sent.map(({ record }) => recordToJson(record));
}

function nullIfNotFound(error: unknown): null {
  if (failedWith(error, "not_found")) return null;
  throw error;
}

/** The server's routes. Only `unlink` and `deleteAccount` carry a token. */
export class Api {
  constructor(readonly http: Http) {}

  async upload(
    posts: readonly Outgoing[],
    records: readonly Outgoing[],
  ): Promise<UploadResult[]> {
    const json = { posts: toJson(posts), records: toJson(records) };
    const { results } = await this.http.json(
      { method: "POST", path: "/posts", json },
      resultsFor(posts),
    );
    return results;
  }

  async uploadSafetyUpdates(
    updates: readonly Outgoing[],
  ): Promise<UploadResult[]> {
    const json = { updates: toJson(updates) };
    const { results } = await this.http.json(
      { method: "POST", path: "/safety-updates", json },
      resultsFor(updates),
    );
    return results;
  }

  /** Resolves to the photo's key on the server. */
  async uploadPhoto(hash: string, jpeg: Uint8Array): Promise<string> {
    const { key } = await this.http.json(
      { method: "PUT", path: `/media/${hash}`, jpeg },
      storedPhotoSchema,
    );
    return key;
  }

  photo(hash: string): Promise<Uint8Array | null> {
    return this.http
      .send(
        { method: "GET", path: `/media/${hash}`, maxBytes: PHOTO_LIMITS.bytes },
        (bytes) => (attachablePhotoSize(bytes) ? bytes : undefined),
      )
      .catch(nullIfNotFound);
  }

  feed(cursor: string | null, room: string | null) {
    return this.http.json(
      { method: "GET", path: "/feed", query: { cursor, room } },
      feedPageSchema,
    );
  }

  post(id: string) {
    return this.http
      .json({ method: "GET", path: `/posts/${id}` }, onePostSchema)
      .catch(nullIfNotFound);
  }

  rooms(cursor: string | null) {
    return this.http.json(
      { method: "GET", path: "/rooms", query: { cursor } },
      roomsPageSchema,
    );
  }

  safetyUpdates(cursor: string | null) {
    return this.http.json(
      { method: "GET", path: "/safety-updates", query: { cursor } },
      safetyPageSchema,
    );
  }

  report(json: ReportBody) {
    return this.http.json(
      { method: "POST", path: "/reports", json },
      doneSchema,
    );
  }

  challenge() {
    return this.http.json(
      { method: "POST", path: "/auth/challenge" },
      challengeSchema,
    );
  }

  link(publicKey: string, proof: SignedRecord) {
    const json = { publicKey, ...recordToJson(proof) };
    return this.http.json(
      { method: "POST", path: "/auth/link", json },
      sessionSchema,
    );
  }

  unlink(token: string) {
    return this.http.json(
      { method: "DELETE", path: "/auth/link", token },
      doneSchema,
    );
  }

  deleteAccount(token: string) {
    return this.http.json(
      { method: "DELETE", path: "/account", token },
      doneSchema,
    );
  }
}
