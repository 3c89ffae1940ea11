import { useEffect, useRef, useState } from "react";
import { pickPhoto } from "../../platform/photos";
import type { PhotoOrigin } from "../../platform/photos";
import type { Composer } from "@osf/core/compose";
import type { PhotoStep } from "@osf/core/photos";

export type PhotoPicking = ReturnType<typeof usePhotoPicking>;

/** A refused or abandoned pick leaves the draft's photo as it was. */
export function usePhotoPicking(composer: Composer) {
  const [state, setState] = useState<{ step?: PhotoStep; error?: unknown }>({});
  // One at a time, since each ends by erasing the caches that another would use.
  const picking = useRef(false);

  // A refusal takes room from the page, so it goes when writing resumes.
  const dismiss = () => setState(({ step }) => ({ step }));
  useEffect(() => {
    if (!state.error) return;
    composer.events.on("changed", dismiss);
    return () => composer.events.off("changed", dismiss);
  }, [composer, state.error]);

  async function pick(origin: PhotoOrigin): Promise<void> {
    if (picking.current) return;
    picking.current = true;
    setState({});
    try {
      const photo = await pickPhoto(origin, (step) => setState({ step }));
      if (photo) composer.edit({ photo });
      setState({});
    } catch (error) {
      setState({ error });
    } finally {
      picking.current = false;
    }
  }

  return { ...state, pick, dismiss };
}
