import { useMemo, useRef, useState } from "react";
import { useStoreChanges } from "../../state/storeChanges";
import { placeRows } from "./placeRows";
import type { Placement, ReadRows } from "./placeRows";

const PAGE = 100;

/** Posts flow in at the top of a list, and wait once it has been scrolled. */
export function useReadingPlace(read: ReadRows) {
  const revision = useStoreChanges("posts", "safety");
  const mutesRevision = useStoreChanges("mutes");
  const [limit, setLimit] = useState(PAGE);
  const [scrolled, setScrolled] = useState(false);
  const last = useRef<Placement & { mutesRevision: number }>(undefined);

  const placement = useMemo(() => {
    // Posts that come back on unmuting are not news.
    const holds = scrolled && last.current?.mutesRevision === mutesRevision;
    const next = placeRows(read, limit, holds ? last.current?.shown : []);
    last.current = { ...next, mutesRevision };
    return next;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for the store
  }, [read, limit, scrolled, revision, mutesRevision]);

  return {
    ...placement,
    setScrolled,
    /** False when every row that there is to read is already shown. */
    showMore(): boolean {
      const isFull = placement.shown.length >= limit;
      if (isFull) setLimit(limit + PAGE);
      const placed = placement.shown.length + placement.waiting.length;
      return read(placed + 1).length > placed;
    },
  };
}
