import { concatBytes } from "../../../bytes";
import { PHOTO_LIMITS } from "../../../photos/attachable";
import { demand } from "../violation";
import type { Cancel } from "../../../ports";
import type { PhotoOutcome } from "../../../store";
import type { Item } from "../catalogue";
import type { Link } from "../link";

// With the sender's window, bounds what a crash makes a slow link send again.
const SAVE_BYTES = 8_000;
// On a fast link, saving every few kilobytes would cost more than it can spare.
const SAVES_APART_MS = 100;
const ACK_BYTES = 4_096;
const SMALLEST_CHUNK = 1_024;

/** `partial`: stopped, with all that arrived kept. */
export type DownloadOutcome = PhotoOutcome | "unavailable" | "otherSize";

/** One pull of one photo, from where the stored part ends. */
export class Download {
  received: number;
  total?: number;
  private saved: number;
  private acknowledged: number;
  private unsaved: Uint8Array[] = [];
  private saving = false;
  private cancelRest?: Cancel;
  private outcome?: DownloadOutcome;

  constructor(
    private readonly link: Link,
    readonly transfer: number,
    readonly item: Item,
    readonly startOffset: number,
    private readonly onEnd: (outcome: DownloadOutcome) => void,
  ) {
    this.received = this.saved = this.acknowledged = startOffset;
    link.send({
      type: "photoPull",
      transfer,
      key: item.key,
      offset: startOffset,
    });
  }

  onStart(total: number): void {
    if (total === 0) return this.stop("unavailable");
    demand(
      !this.total && total <= PHOTO_LIMITS.bytes,
      "an impossible photo size",
    );
    const stored = this.link.phone.store.photos.progress(this.item.id);
    if (this.startOffset > 0 && stored?.total !== total) this.stop("otherSize");
    this.total = total;
    if (!this.outcome) this.rest();
  }

  onChunk(bytes: Uint8Array): void {
    if (this.outcome) return;
    const end = this.received + bytes.length;
    const total = this.total ?? -1;
    demand(
      end <= total && (bytes.length >= SMALLEST_CHUNK || end === total),
      "a piece of a photo that does not fit",
    );
    demand(bytes.length > 0, "an empty piece of a photo");
    this.received = end;
    this.unsaved.push(bytes);
    if (end - this.acknowledged >= ACK_BYTES) {
      this.acknowledged = end;
      this.link.send({
        type: "photoAck",
        transfer: this.transfer,
        offset: end,
      });
    }
    this.proceed();
  }

  /** What has arrived is saved first. */
  stop(outcome: DownloadOutcome = "partial"): void {
    if (this.outcome) return;
    this.outcome = outcome;
    this.proceed();
  }

  private get isSaveDue(): boolean {
    const waiting = this.received - this.saved;
    const ending = this.outcome !== undefined || this.received === this.total;
    return ending ? waiting > 0 : waiting >= SAVE_BYTES && !this.cancelRest;
  }

  private rest(): void {
    this.cancelRest ??= this.link.phone.ports.clock.after(
      SAVES_APART_MS,
      () => {
        this.cancelRest = undefined;
        this.proceed();
      },
    );
  }

  private proceed(): void {
    if (!this.saving && (this.isSaveDue || this.outcome))
      this.link.track(this.save());
  }

  /** Chunks that come during one write go together in the next. */
  private async save(): Promise<void> {
    const { contact, phone } = this.link;
    this.saving = true;
    try {
      // So that `onEnd` never runs inside a call to `stop`.
      await Promise.resolve();
      while (this.isSaveDue) {
        this.rest();
        const bytes = concatBytes(...this.unsaved.splice(0));
        const outcome = await phone.store.photos.receiveChunk(
          { hash: this.item.id, total: this.total!, offset: this.saved, bytes },
          contact,
        );
        this.saved += bytes.length;
        if (outcome === "partial") continue;
        this.outcome = outcome;
        break;
      }
    } catch (error) {
      this.outcome = "unavailable";
      throw error;
    } finally {
      this.saving = false;
      if (this.outcome) {
        this.cancelRest?.();
        this.onEnd(this.outcome);
      }
    }
  }
}
