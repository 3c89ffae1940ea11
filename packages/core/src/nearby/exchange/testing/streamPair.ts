import type { ClockPort } from "../../../ports";
import type { ByteStream, StreamListener } from "../../stream";

export interface StreamPairOptions {
  /** Shared by both directions, as on a radio. Unlimited unless given. */
  bytesPerSecond?: number;
  roundTripMs?: number;
  /** Writes are cut into pieces of this size, which take turns on the air. */
  pieceBytes?: number;
  /** A write resolves once no more than this is left to send. */
  bufferBytes?: number;
  /** The link drops once it has carried this many bytes. */
  cutAfterBytes?: number;
  /** Sees each piece that goes on the air. Side 0 is the first end. */
  onPiece?(bytes: Uint8Array, side: number): void;
}

export interface StreamPair {
  ends: [ByteStream, ByteStream];
  /** In both directions. */
  bytesCarried(): number;
  /** Drops the link, and whatever was on its way. */
  cut(): void;
}

class End {
  readonly outbound: Uint8Array[] = [];
  queuedBytes = 0;
  writers: (() => void)[] = [];
  private listener?: StreamListener;
  private readonly early: Uint8Array[] = [];
  private closed = false;

  listen(listener: StreamListener): void {
    this.listener = listener;
    for (const bytes of this.early.splice(0)) listener.onData(bytes);
    if (this.closed) listener.onClose();
  }

  deliver(bytes: Uint8Array): void {
    if (this.closed) return;
    if (this.listener) this.listener.onData(bytes);
    else this.early.push(bytes);
  }

  releaseWriters(): void {
    for (const resolve of this.writers.splice(0)) resolve();
  }

  shut(): void {
    if (this.closed) return;
    this.closed = true;
    this.releaseWriters();
    this.listener?.onClose();
  }
}

/** Two ends of a link in memory, timed by the clock. */
export function streamPair(
  clock: ClockPort,
  options: StreamPairOptions = {},
): StreamPair {
  const { bytesPerSecond = Infinity, roundTripMs = 0 } = options;
  const { bufferBytes = 1_024, cutAfterBytes = Infinity } = options;
  const pieceBytes =
    options.pieceBytes ?? Math.min(bytesPerSecond / 40, 65_536);
  const ends = [new End(), new End()] as const;
  let carried = 0;
  let turn = 0;
  let airFreeAt = 0;
  let sending = false;
  let state: "open" | "closing" | "closed" = "open";

  const after = (delayMs: number, run: () => void) =>
    delayMs > 0
      ? void clock.after(delayMs, run)
      : void Promise.resolve().then(run);

  function cut() {
    state = "closed";
    for (const end of ends) end.shut();
  }

  function sendNext() {
    if (ends[1 - turn]!.outbound.length > 0) turn = 1 - turn;
    const side = turn;
    const from = ends[side]!;
    const piece = from.outbound.shift()?.subarray(0, cutAfterBytes - carried);
    sending = state !== "closed" && !!piece?.length;
    if (!sending || !piece) {
      if (state === "closing" || carried >= cutAfterBytes)
        after(roundTripMs / 2, cut);
      return;
    }
    // Kept as a running time, so that a timer's rounding does not add up.
    airFreeAt += (1000 * piece.length) / bytesPerSecond;
    after(Math.round(airFreeAt - clock.uptime()), () => {
      if (state === "closed") return;
      carried += piece.length;
      options.onPiece?.(piece, side);
      after(roundTripMs / 2, () => ends[1 - side]!.deliver(piece));
      from.queuedBytes -= piece.length;
      if (from.queuedBytes <= bufferBytes) from.releaseWriters();
      sendNext();
    });
  }

  function start() {
    if (sending) return;
    airFreeAt = clock.uptime();
    sendNext();
  }

  const streamOf = (end: End): ByteStream => ({
    listen: (listener) => end.listen(listener),
    async write(bytes) {
      if (state !== "open") return;
      for (let at = 0; at < bytes.length; at += Math.ceil(pieceBytes))
        end.outbound.push(bytes.slice(at, at + Math.ceil(pieceBytes)));
      end.queuedBytes += bytes.length;
      start();
      if (end.queuedBytes > bufferBytes)
        await new Promise<void>((resolve) => end.writers.push(resolve));
    },
    close() {
      if (state !== "open") return;
      state = "closing";
      start();
    },
  });

  return {
    ends: [streamOf(ends[0]), streamOf(ends[1])],
    bytesCarried: () => carried,
    cut,
  };
}
