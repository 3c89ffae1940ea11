import { showFailure } from "../../components";
import { onlineOf } from "../../state/online";
import { usePhone } from "../../state/phone";

/** Pull to refresh: syncs, and says why if it cannot. */
export function useRefresh(): () => Promise<void> {
  const online = onlineOf(usePhone());
  return async () => {
    if (online.status().state !== "no_server")
      await online.refresh().catch(showFailure);
  };
}
