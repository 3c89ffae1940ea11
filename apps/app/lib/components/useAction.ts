import { useRef, useState } from "react";
import { failureText } from "../text";

/** Runs a workflow once at a time, and keeps why it last failed. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => unknown,
) {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error?: string }>({
    busy: false,
  });

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await work(...args);
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error: failureText(error) });
    } finally {
      running.current = false;
    }
  }

  const clearError = () => setState(({ busy }) => ({ busy }));
  return { ...state, run, clearError };
}
