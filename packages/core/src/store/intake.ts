import pLimit from "p-limit";
import { MAX_HOPS } from "./postEntry";
import { ageFromDate } from "./timeline";
import type { ClockPort } from "../ports";
import type {
  Gate,
  RecordKind,
  Refusal,
  SignedRecord,
  Verified,
} from "../records";
import type { Origin } from "./postEntry";
import type { IncomingPost } from "./posts";
import type { IncomingRoom } from "./rooms";
import type { NewItem, Store } from "./store";

/** A record, with the unsigned facts that came beside it. */
export interface Arrival {
  record: SignedRecord;
  /** As it is to be stored: a receiver has already added its 1. */
  hops?: number;
  /** Left out, the age starts from the record's own date. */
  ageMs?: number;
  fromGlobal?: boolean;
}

export interface Route {
  origin: Origin;
  /** From `Intake.newContact`: one meeting, one sync or one file. */
  contact: number;
}

export type Verdict =
  | { status: "accepted" | "known"; id: string; kind: RecordKind }
  | { status: "rejected"; id: string; reason: string };

/** The only way into the store: through the gate. */
export class Intake {
  private readonly inTurn = pLimit(1);
  private lastContact = 0;

  constructor(
    private readonly gate: Gate,
    private readonly store: Store,
    private readonly clock: ClockPort,
  ) {}

  /** Counts up from steady time, so that a restart repeats no number. */
  newContact(): number {
    this.lastContact = Math.max(
      this.lastContact + 1,
      Math.floor(this.store.timeline.now() / 100),
    );
    return this.lastContact;
  }

  /**
   * Resolves, with a verdict for each arrival, once what was accepted is on
   * disk. Calls may overlap: one batch is verified while another is stored.
   * The thread is held in proportion to the batch, so keep batches small.
   */
  async admit(arrivals: readonly Arrival[], route: Route): Promise<Verdict[]> {
    const checking = this.gate.check(arrivals.map(({ record }) => record));
    // Stored in the order of the calls; a failure surfaces in its turn.
    checking.catch(() => {});
    return this.inTurn(async () => {
      const results = await checking;
      const items = await this.keep(results, arrivals, route);
      if (items.length > 0)
        this.store.events.emit("stored", { items, contact: route.contact });
      const accepted = new Set(items.map(({ id }) => id));
      return results.map((result): Verdict => {
        const { id } = result;
        if (!result.ok)
          return { status: "rejected", id, reason: result.reason };
        if (result.kind === "auth")
          return {
            status: "rejected",
            id,
            reason: "a sign-in record is never stored",
          };
        return {
          status: accepted.delete(id) ? "accepted" : "known",
          id,
          kind: result.kind,
        };
      });
    });
  }

  private async keep(
    results: (Verified | Refusal)[],
    arrivals: readonly Arrival[],
    { origin, contact }: Route,
  ): Promise<NewItem[]> {
    const posts: IncomingPost[] = [];
    const rooms: IncomingRoom[] = [];
    const names: Verified<"name">[] = [];
    const updates: Verified<"safety">[] = [];
    const now = this.clock.now();
    results.forEach((result, i) => {
      if (!result.ok || result.kind === "auth") return;
      if (result.kind === "name") return void names.push(result);
      if (result.kind === "safety") return void updates.push(result);
      const arrival = arrivals[i]!;
      const ageMs =
        arrival.ageMs ?? ageFromDate(Date.parse(result.body.createdAt), now);
      if (result.kind === "room")
        return void rooms.push({ room: result, ageMs, contact });
      const hops = Math.min(arrival.hops ?? 0, MAX_HOPS);
      const fromGlobal = origin === "global" || arrival.fromGlobal === true;
      posts.push({ post: result, origin, hops, ageMs, fromGlobal, contact });
    });

    const { store } = this;
    const as =
      (kind: NewItem["kind"]) =>
      (id: string): NewItem => ({ kind, id });
    // A takedown lands before its target, and a name before its posts.
    return [
      ...(await store.safety.add(updates)).map(as("safety")),
      ...(await store.names.add(names)).map(({ id, signer }) => ({
        ...as("name")(id),
        authorKey: signer,
      })),
      ...(await store.rooms.add(rooms)).map(as("room")),
      ...(await store.posts.add(posts)).map(({ id }) => as("post")(id)),
    ];
  }
}
