import { showToast } from "../../components";
import { shareFile } from "../../platform/share";
import { text } from "../../text";
import type { Bundle } from "@osf/core/evidence";

export async function shareBundle(bundle: Bundle, name: string): Promise<void> {
  await shareFile(`evidence-${name}.zip`, bundle.bytes, "application/zip");
  const missing = bundle.missingPhotos.length;
  if (missing > 0)
    showToast(text.post.export.photosMissing(missing), "warning");
}
