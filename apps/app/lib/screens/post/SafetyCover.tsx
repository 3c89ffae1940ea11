import { create } from "zustand";
import { Banner } from "../../components";
import { text } from "../../text";
import type { Post } from "@osf/core/feed";

// Not stored: a warning is shown again after the app restarts.
const useUncovered = create<Record<string, true>>(() => ({}));

/** True while a safety warning stands between the reader and the post. */
export function useIsCovered(post: Post): boolean {
  return !useUncovered((ids) => ids[post.id]) && post.standing === "warned";
}

export function SafetyCover({ id }: { id: string }) {
  return (
    <Banner
      title={text.post.warned}
      message={text.post.warnedHint}
      action={{
        label: text.post.showAnyway,
        onPress: () => useUncovered.setState({ [id]: true }),
      }}
    />
  );
}
