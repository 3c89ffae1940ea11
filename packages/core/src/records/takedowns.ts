import type { SafetyBody } from "./schemas";

export type Standing = "clear" | "warned" | "takenDown";

/** What the safety updates seen so far say, whatever order they came in. */
export class Takedowns {
  // Post ids are hex and keys are base64, so one map can hold both.
  private readonly newest = new Map<string, SafetyBody>();
  private readonly revokedKeys = new Set<string>();

  add(update: SafetyBody): void {
    if (update.action === "revoke_key") {
      this.revokedKeys.add(update.targetKey!);
      return;
    }
    const target = update.targetPostId ?? update.targetKey!;
    const held = this.newest.get(target);
    const wins =
      !held ||
      update.issuedAt > held.issuedAt ||
      (update.issuedAt === held.issuedAt && update.action === "hide");
    if (wins) this.newest.set(target, update);
  }

  standingOf(postId: string, authorKey: string): Standing {
    if (this.revokedKeys.has(authorKey)) return "takenDown";
    const onPost = this.newest.get(postId)?.action;
    const onAuthor = this.newest.get(authorKey)?.action;
    if (onPost === "hide" || onAuthor === "hide") return "takenDown";
    return onPost || onAuthor ? "warned" : "clear";
  }
}
