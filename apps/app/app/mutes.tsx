import { MutesScreen } from "../lib/screens/mutes/MutesScreen";
import { goBack } from "../lib/state/navigation";

export default function MutesRoute() {
  return <MutesScreen onBack={goBack} />;
}
