import { Appearance } from "../lib/screens/shell/Appearance";
import { TroubleScreen } from "../lib/screens/shell/TroubleScreen";
import { bootPhone } from "../lib/state/phone";
import { finishErasing } from "../lib/state/reset";
import { startServices } from "../lib/state/services";
import { text } from "../lib/text";
import { loadFonts } from "../lib/theme/loadFonts";
import type { ErrorBoundaryProps } from "expo-router";

export { Shell as default } from "../lib/screens/shell/Shell";

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

// Both begin before the first draw, and side by side.
void loadFonts();
void bootPhone({ prepare: finishErasing, startServices });

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <Appearance>
      <TroubleScreen title={text.shell.crashed} error={error} onRetry={retry} />
    </Appearance>
  );
}
