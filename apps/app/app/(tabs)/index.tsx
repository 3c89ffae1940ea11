import { router } from "expo-router";
import { FeedScreen } from "../../lib/screens/feed/FeedScreen";

export default function FeedRoute() {
  return (
    <FeedScreen
      onWrite={() => router.navigate("/compose")}
      onOpenNearby={() => router.navigate("/nearby")}
      onOpenRoom={(id) => router.navigate(`/room/${id}`)}
    />
  );
}
