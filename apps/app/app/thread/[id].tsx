import { useLocalSearchParams } from "expo-router";
import { ThreadScreen } from "../../lib/screens/thread/ThreadScreen";
import { goBack } from "../../lib/state/navigation";

export default function ThreadRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen threadId={id} onBack={goBack} />;
}
