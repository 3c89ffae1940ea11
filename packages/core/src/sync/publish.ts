import { cleanAddress } from "./address";
import { Api } from "./api";
import { Http } from "./http";
import { WIRE_LIMITS } from "./wire";
import type { ClockPort } from "../ports";
import type { Outgoing } from "./api";
import type { UploadResult } from "./wire";

/** For the operator, who has signed updates and no phone. */
export async function publishSafetyUpdates(
  typedAddress: string,
  clock: ClockPort,
  updates: readonly Outgoing[],
): Promise<UploadResult[]> {
  const api = new Api(
    new Http(cleanAddress(typedAddress, false), clock, {
      hasNetwork: () => true,
      onAnswer: () => {},
    }),
  );
  const results: UploadResult[] = [];
  for (const unsent = [...updates]; unsent.length > 0;) {
    const batch = unsent.splice(0, WIRE_LIMITS.listPage);
    results.push(...(await api.uploadSafetyUpdates(batch)));
  }
  return results;
}
