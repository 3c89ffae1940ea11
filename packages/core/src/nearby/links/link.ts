import { FramedStream } from "./framing/framedStream";
import { decodeNote, encodeNote } from "./notes";
import type { Exchange, Session, SessionEnd } from "../exchange";
import type { Role } from "../stream";
import type { Transport } from "./abilities";
import type { StreamEnd, Wire } from "./framing/framedStream";
import type { Neighbour } from "./neighbours";
import type { Note } from "./notes";
import type { Surroundings } from "./surroundings";

export interface LinkOwner {
  /** Call `begin`, or close the link's stream. */
  onGreeted(link: Link, token: string): void;
  onProgress(link: Link): void;
  /** The first time that the link is idle. */
  onSettled(link: Link): void;
  onNote(link: Link, note: Note): void;
  onEnd(link: Link, end: StreamEnd): void;
  /** After `onEnd`, once what had arrived is stored and counted. */
  onSessionEnd(link: Link, end: SessionEnd): void;
}

export interface LinkFacts {
  /** Tells links apart in the radio log. */
  number: number;
  transport: Transport;
  role: Role;
  ownToken: string;
  dialled?: Neighbour;
}

/** One stream to one neighbour, and the exchange session on it. */
export class Link {
  readonly stream: FramedStream;
  /** Known from the start to whoever dialled, and otherwise from the hello. */
  neighbour?: Neighbour;
  session?: Session;
  /** Both sides have all that they can get from each other. */
  idle = false;
  private readonly openedAt: number;
  private busySince: number;
  private busyMs = 0;
  private bytesWhenIdle = 0;

  constructor(
    private readonly wire: Wire,
    readonly facts: LinkFacts,
    private readonly around: Surroundings,
    private readonly owner: LinkOwner,
  ) {
    this.neighbour = facts.dialled;
    this.openedAt = this.busySince = around.clock.uptime();
    this.stream = new FramedStream(wire, facts.role, around.clock, {
      ownToken: facts.ownToken,
      onOpen: (token) => owner.onGreeted(this, token),
      onEnd: (end) => {
        this.log(`ended: ${end}${this.summary()}`);
        owner.onEnd(this, end);
      },
    });
  }

  get heldMs(): number {
    return this.around.clock.uptime() - this.openedAt;
  }

  get bytesMoved(): number {
    const status = this.session?.status();
    return status ? status.bytesIn + status.bytesOut : 0;
  }

  begin(exchange: Exchange): void {
    const { role, transport } = this.facts;
    this.log(`up: ${transport}, ${role}, ${this.wire.frameBytes} B frames`);
    const fast = transport === "wifi_direct";
    const session = exchange.attach(this.stream, { role, fast });
    this.session = session;
    session.onNote((bytes) => {
      const note = decodeNote(bytes);
      if (note) this.owner.onNote(this, note);
    });
    session.onChange(() => this.follow(session));
    void session.closed.then((end) => {
      if (end.failure) this.log(`session: ${end.reason}`);
      this.owner.onSessionEnd(this, end);
    });
  }

  sendNote(note: Note): void {
    this.session?.sendNote(encodeNote(note));
  }

  /** Of the present burst of work; null until its size is known. */
  progress(): number | null {
    const status = this.session?.status();
    if (!status?.bytesWaiting) return null;
    const done = this.bytesMoved - this.bytesWhenIdle;
    return done / (done + status.bytesWaiting);
  }

  log(line: string): void {
    this.around.log.add(`link ${this.facts.number} ${line}`);
  }

  private follow(session: Session): void {
    const { phase, bytesIn, bytesOut } = session.status();
    if (phase === "closed") return;
    const now = this.around.clock.uptime();
    const idle = phase === "idle";
    if (idle && this.bytesWhenIdle === 0) this.owner.onSettled(this);
    if (idle) this.bytesWhenIdle = bytesIn + bytesOut;
    if (idle && !this.idle) this.busyMs += now - this.busySince;
    if (!idle && this.idle) this.busySince = now;
    this.idle = idle;
    this.owner.onProgress(this);
  }

  private summary(): string {
    if (!this.session) return "";
    const { bytesIn, bytesOut } = this.session.status();
    const busyMs =
      this.busyMs +
      (this.idle ? 0 : this.around.clock.uptime() - this.busySince);
    const rate = ((bytesIn + bytesOut) / Math.max(1, busyMs)).toFixed(1);
    return `, ${bytesIn} B in, ${bytesOut} B out, ${rate} kB/s while busy`;
  }
}
