import { useEffect, useRef, useState } from "react";
import { currentArea } from "../../platform/location";
import type { Composer } from "@osf/core/compose";

export type Locating = ReturnType<typeof useLocating>;

/** A fix that comes after the user has typed, said no or left is dropped. */
export function useLocating(composer: Composer) {
  const [state, setState] = useState<{ busy?: boolean; error?: unknown }>({});
  const request = useRef(0);
  useEffect(() => () => void request.current++, []);

  async function locate(): Promise<void> {
    const mine = ++request.current;
    composer.edit({ area: "" });
    setState({ busy: true });
    try {
      const area = await currentArea();
      if (request.current === mine) setArea(area);
    } catch (error) {
      if (request.current === mine) setState({ error });
    }
  }

  function setArea(area: string | null): void {
    request.current++;
    setState({});
    composer.edit({ area });
  }

  return { ...state, locate, setArea };
}
