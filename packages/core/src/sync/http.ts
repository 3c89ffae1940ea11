import axios from "axios";
import { fromUtf8, toUtf8 } from "../bytes";
import { describeError } from "../failure";
import { syncFailure, wentUnanswered } from "./failures";
import { errorSchema, WIRE_LIMITS } from "./wire";
import type { Failure } from "../failure";
import type { Cancel, ClockPort } from "../ports";
import type { SyncFailure } from "./failures";
import type * as z from "zod";

// A request gets this long, plus the time its bytes need on a very slow link.
const PATIENCE_MS = 15_000;
const SLOWEST_BYTES_PER_MS = 4;

const NETWORK_AUTHENTICATION_REQUIRED = 511;
const CODE_BY_STATUS: Record<number, SyncFailure> = {
  401: "unauthorized",
  404: "not_found",
  429: "rate_limited",
  507: "server_full",
};

interface Request {
  method: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  query?: Record<string, string | null | undefined>;
  json?: unknown;
  jpeg?: Uint8Array;
  token?: string;
  maxBytes?: number;
}

function readJson<T>(bytes: Uint8Array, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.safeParse(JSON.parse(fromUtf8(bytes))).data;
  } catch {
    return undefined;
  }
}

function printable(text: string): string {
  // eslint-disable-next-line no-control-regex
  return text.replace(/[\x00-\x1f\x7f-\x9f]/g, " ");
}

/** Requests to one server, each bounded in time and size. */
export class Http {
  private readonly underWay = new Set<(failure: Failure) => void>();
  private closed = false;

  constructor(
    readonly address: string,
    private readonly clock: ClockPort,
    private readonly watcher: {
      hasNetwork(): boolean;
      /** After each request: whether it was our server that answered. */
      onAnswer(answered: boolean): void;
    },
  ) {}

  json<T>(request: Request, schema: z.ZodType<T>): Promise<T> {
    return this.send(request, (bytes) => readJson(bytes, schema));
  }

  /** `read` gives undefined for an answer that our server would not give. */
  async send<T>(
    request: Request,
    read: (bytes: Uint8Array) => T | undefined,
  ): Promise<T> {
    let answered = true;
    try {
      const { status, bytes } = await this.transfer(request);
      if (status >= 300) throw this.refusal(status, bytes);
      const value = read(bytes);
      if (value === undefined) throw this.stranger();
      return value;
    } catch (error) {
      answered = !wentUnanswered(error);
      throw error;
    } finally {
      if (!this.closed) this.watcher.onAnswer(answered);
    }
  }

  /** Fails the requests under way, as when the network has gone. */
  interrupt(): void {
    for (const fail of this.underWay) fail(this.noConnection());
  }

  close(): void {
    this.closed = true;
    this.interrupt();
  }

  private async transfer(request: Request) {
    if (this.closed || !this.watcher.hasNetwork()) throw this.noConnection();
    const { json, jpeg, token, maxBytes = WIRE_LIMITS.jsonBytes } = request;
    const body = json === undefined ? jpeg : toUtf8(JSON.stringify(json));
    const controller = new AbortController();
    let failure: Failure | undefined;
    const fail = (cause: Failure) => {
      failure ??= cause;
      controller.abort();
    };
    let received = 0;
    const stopWaiting = this.deadline(
      () => (body?.length ?? 0) + received,
      () =>
        fail(
          syncFailure("timed_out", `${this.address} did not answer in time.`),
        ),
    );
    this.underWay.add(fail);
    try {
      const { status, data } = await axios.request<ArrayBuffer>({
        method: request.method,
        url: this.address + request.path,
        params: request.query,
        // axios sends a view's whole buffer.
        data: body && new Uint8Array(body).buffer,
        headers: {
          "Content-Type": body && (jpeg ? "image/jpeg" : "application/json"),
          Authorization: token && `Bearer ${token}`,
        },
        responseType: "arraybuffer",
        validateStatus: null,
        maxRedirects: 0,
        maxContentLength: maxBytes,
        withCredentials: false,
        signal: controller.signal,
        // Only Node obeys maxContentLength.
        onDownloadProgress: ({ loaded }) => {
          received = loaded;
          if (loaded > maxBytes) fail(this.stranger());
        },
      });
      if (data.byteLength > maxBytes) fail(this.stranger());
      if (failure) throw failure;
      return { status, bytes: new Uint8Array(data) };
    } catch (error) {
      throw (
        failure ??
        syncFailure(
          "offline",
          `Could not reach ${this.address}: ${describeError(error) || "no answer"}.`,
        )
      );
    } finally {
      stopWaiting();
      this.underWay.delete(fail);
    }
  }

  private deadline(bytesMoved: () => number, expire: () => void): Cancel {
    let granted = 0;
    let cancel: Cancel;
    const extend = () => {
      const allowed = PATIENCE_MS + bytesMoved() / SLOWEST_BYTES_PER_MS;
      if (allowed <= granted) return expire();
      cancel = this.clock.after(allowed - granted, extend);
      granted = allowed;
    };
    extend();
    return () => cancel();
  }

  private refusal(status: number, bytes: Uint8Array): Failure {
    if (status < 400 || status === NETWORK_AUTHENTICATION_REQUIRED)
      return this.stranger();
    const body = readJson(bytes, errorSchema);
    if (!body) {
      return syncFailure(
        "server_unavailable",
        `${this.address} answered HTTP ${status}, and not as a feed server does.`,
      );
    }
    return syncFailure(
      CODE_BY_STATUS[status] ??
        (status < 500 ? "server_refused" : "server_error"),
      `The server answered HTTP ${status}: ${printable(body.message)}`,
    );
  }

  private stranger(): Failure {
    return syncFailure(
      "not_our_server",
      `What answered at ${this.address} is not a feed server. The network may need a sign-in.`,
    );
  }

  private noConnection(): Failure {
    return syncFailure("offline", "There is no connection.");
  }
}
