import mitt from "mitt";
import { uuidSchema } from "../records";
import { EMPTY_DRAFT, inputOf, isBlank } from "./draft";
import { DraftStore } from "./draftStore";
import { publishPost } from "./publishPost";
import type { Phone } from "../phone";
import type { Cancel } from "../ports";
import type { Draft } from "./draft";

/** Each save is appended to the phone's store, so typing is saved in bursts. */
const AUTOSAVE_MS = 300;

export interface ComposerState {
  draft: Draft;
  /** Why the draft is only in memory, until a save succeeds. */
  saveError?: unknown;
}

/** The post being written: autosaved as it changes, and published once. */
export class Composer {
  readonly events = mitt<{ changed: ComposerState }>();
  private current: ComposerState;
  private cancelAutosave?: Cancel;
  private unsaved = false;
  private publishing?: Promise<string>;

  private constructor(
    private readonly phone: Phone,
    private readonly drafts: DraftStore,
    draft: Draft,
  ) {
    this.current = { draft };
  }

  /** Resumes the saved draft. A phone has one composer. */
  static async open(phone: Phone): Promise<Composer> {
    const drafts = new DraftStore(phone);
    return new Composer(phone, drafts, await drafts.load());
  }

  get state(): ComposerState {
    return this.current;
  }

  /** Carries on with the draft, or starts afresh with no area and no room. */
  enter(roomId?: string): void {
    if (isBlank(this.current.draft)) this.update({ draft: EMPTY_DRAFT });
    if (uuidSchema.safeParse(roomId).success) this.edit({ roomId });
  }

  /** Ignored while the draft is being published. */
  edit(changes: Partial<Draft>): void {
    if (this.publishing) return;
    this.update({ draft: { ...this.current.draft, ...changes } });
    this.unsaved = true;
    if ("photo" in changes) return void this.flush();
    this.cancelAutosave ??= this.phone.ports.clock.after(
      AUTOSAVE_MS,
      () => void this.flush(),
    );
  }

  /** Saves now. Never rejects: a failure shows as `saveError`. */
  async flush(): Promise<void> {
    this.cancelAutosave?.();
    this.cancelAutosave = undefined;
    if (!this.unsaved || this.publishing) return;
    this.unsaved = false;
    try {
      await this.drafts.save(this.current.draft);
      if (this.current.saveError) this.update({ saveError: undefined });
    } catch (saveError) {
      this.unsaved = true;
      this.update({ saveError });
    }
  }

  discard(): void {
    this.edit(EMPTY_DRAFT);
  }

  /**
   * Signs the draft as it was `reviewed`, whatever has reached it since. A call
   * during another joins it. After a failure the draft is as it was.
   */
  publish(reviewed = this.current.draft): Promise<string> {
    this.publishing ??= this.publishDraft(reviewed);
    return this.publishing;
  }

  private async publishDraft(draft: Draft): Promise<string> {
    let id: string;
    try {
      id = await publishPost(this.phone, inputOf(draft), (postId) =>
        this.drafts.save(draft, postId),
      );
    } catch (error) {
      this.publishing = undefined;
      await this.flush();
      throw error;
    }
    this.publishing = undefined;
    this.discard();
    return id;
  }

  private update(changes: Partial<ComposerState>): void {
    this.current = { ...this.current, ...changes };
    this.events.emit("changed", this.current);
  }
}
