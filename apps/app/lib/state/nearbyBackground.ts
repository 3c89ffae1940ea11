import type {
  BackgroundNotice,
  BackgroundWork,
} from "../platform/radios/types";
import type { NearbyState } from "@osf/core/nearby/links";

/**
 * Returns what to call with each new state. Android starts the service only
 * for an app on screen, so once started it stays for as long as discovery is
 * on: Bluetooth may go off and come back with the phone in a pocket.
 */
export function followDiscovery(
  background: BackgroundWork,
  notice: BackgroundNotice,
  onOutcome: (failed: boolean) => void,
): (state: Pick<NearbyState, "discovery" | "active" | "conditions">) => void {
  let started = false;
  return ({ discovery, active, conditions }) => {
    const wanted =
      discovery && (started || (active && !!conditions?.foreground));
    if (wanted === started) return;
    started = wanted;
    (wanted ? background.start(notice) : background.stop()).then(
      () => onOutcome(false),
      () => onOutcome(wanted),
    );
  };
}
