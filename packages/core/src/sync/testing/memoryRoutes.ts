import { randomUUID } from "node:crypto";
import { createGate, parseRecordJson, recordToJson } from "../../records";
import { crypto } from "../../testing";
import { WIRE_LIMITS } from "../wire";
import type { Gate, RecordJson, RecordKind, Verified } from "../../records";
import type { ReportBody, UploadResult } from "../wire";

export interface Call {
  method: string;
  url: URL;
  authorization: string | undefined;
  body: Buffer;
}

/** A number is a refusal with that status. */
export type Answer = object | Uint8Array | 401 | 404;

const asJson = ({ record }: Verified) => recordToJson(record);

/** The server's routes over maps. It checks signatures and obeys no takedown. */
export class MemoryRoutes {
  /** Every kind, by id, in the order of arrival. */
  readonly records = new Map<string, Verified>();
  readonly media = new Map<string, Uint8Array>();
  readonly reports: ReportBody[] = [];
  readonly tokens = new Set<string>();
  private readonly gate: Gate;

  constructor(safetyKeys: readonly string[]) {
    this.gate = createGate(crypto, safetyKeys);
  }

  ofKind<Kind extends RecordKind>(...kinds: Kind[]): Verified<Kind>[] {
    return [...this.records.values()].filter((record) =>
      kinds.includes(record.kind as Kind),
    ) as Verified<Kind>[];
  }

  async answer({ method, url, authorization, body }: Call): Promise<Answer> {
    const [, resource, name = ""] = url.pathname.split("/");
    const json = () => JSON.parse(body.toString());
    const named = name.length === 64 ? ":id" : name;
    switch (`${method} /${resource}/${named}`) {
      case "GET /health/":
        return { status: "ok" };
      case "POST /posts/":
        await this.keep(json().records ?? []);
        return { results: await this.keep(json().posts) };
      case "GET /posts/:id": {
        const post = this.records.get(name);
        return post ? { ...asJson(post), records: [] } : 404;
      }
      case "GET /feed/":
        return this.feed(url.searchParams);
      case "GET /rooms/":
        return { rooms: this.ofKind("room").map(asJson), nextCursor: null };
      case "PUT /media/:id":
        this.media.set(name, body);
        return { key: name };
      case "GET /media/:id":
        return this.media.get(name) ?? 404;
      case "GET /safety-updates/":
        return { updates: this.ofKind("safety").map(asJson), nextCursor: null };
      case "POST /safety-updates/":
        return { results: await this.keep(json().updates) };
      case "POST /reports/":
        this.reports.push(json());
        return { done: true };
      case "POST /auth/challenge":
        return { challenge: randomUUID() };
      case "POST /auth/link": {
        const token = randomUUID();
        this.tokens.add(token);
        return { accountId: randomUUID(), token };
      }
      case "DELETE /auth/link":
      case "DELETE /account/":
        return this.tokens.delete(authorization?.slice("Bearer ".length) ?? "")
          ? { done: true }
          : 401;
      default:
        return 404;
    }
  }

  private feed(query: URLSearchParams) {
    const room = query.get("room");
    const posts = this.ofKind("post").filter(
      ({ body }) => !room || body.roomId === room,
    );
    const end = Number(query.get("cursor") || posts.length);
    const start = Math.max(0, end - WIRE_LIMITS.feedPage);
    return {
      posts: posts.slice(start, end).reverse().map(asJson),
      records: this.ofKind("name", "room")
        .slice(-WIRE_LIMITS.recordsPerUpload)
        .map(asJson),
      nextCursor: start > 0 ? String(start) : null,
    };
  }

  private async keep(entries: RecordJson[]): Promise<UploadResult[]> {
    const checked = await this.gate.check(
      entries.map((entry) => parseRecordJson(entry)!),
    );
    return checked.map((result) => {
      const { id } = result;
      if (!result.ok) return { id, status: "rejected", reason: result.reason };
      const status = this.records.has(id) ? "known" : "accepted";
      this.records.set(id, result);
      const hash = result.kind === "post" ? result.body.photoHash : null;
      return { id, status, needsPhoto: hash !== null && !this.media.has(hash) };
    });
  }
}
