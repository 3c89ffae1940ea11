import { useMemo, useRef } from "react";
import { shallow } from "zustand/shallow";
import { usePhone } from "../../state/phone";
import { useStoreChanges } from "../../state/storeChanges";
import type { Post } from "@osf/core/feed";

// The id stands for the signed fields that are not compared by value.
const facts = ({ record, links, ...rest }: Post) => rest;

/** The same object for as long as nothing about the post changes. */
export function usePost(id: string): Post | undefined {
  const { feed } = usePhone();
  const revision = useStoreChanges("posts", "names", "safety", "mutes");
  const last = useRef<Post>(undefined);
  return useMemo(() => {
    const post = feed.post(id);
    if (!post || !last.current || !shallow(facts(post), facts(last.current)))
      last.current = post;
    return last.current;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for the store
  }, [feed, id, revision]);
}
