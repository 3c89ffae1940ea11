import { router } from "expo-router";
import { ConnectionsScreen } from "../../lib/screens/connections";

export default function ConnectionsRoute() {
  return (
    <ConnectionsScreen
      onOpenThread={(id) => router.navigate(`/thread/${id}`)}
    />
  );
}
