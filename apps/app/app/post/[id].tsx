import { useLocalSearchParams } from "expo-router";
import { PostScreen } from "../../lib/screens/post/PostScreen";
import { goBack } from "../../lib/state/navigation";

export default function PostRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PostScreen id={id.trim().toLowerCase()} onBack={goBack} />;
}
