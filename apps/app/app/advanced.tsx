import { AdvancedScreen } from "../lib/screens/settings";
import { goBack, openTab } from "../lib/state/navigation";

export default function AdvancedRoute() {
  return <AdvancedScreen onBack={goBack} onErasing={() => openTab("/")} />;
}
