import { useLocalSearchParams } from "expo-router";
import { ComposeScreen } from "../lib/screens/compose";
import { goBack } from "../lib/state/navigation";

export default function ComposeRoute() {
  const { room } = useLocalSearchParams<{ room?: string }>();
  return <ComposeScreen roomId={room} onDone={goBack} />;
}
