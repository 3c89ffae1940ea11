import { router, useLocalSearchParams } from "expo-router";
import { RoomScreen } from "../../lib/screens/rooms";
import { goBack } from "../../lib/state/navigation";

export default function RoomRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoomScreen
      roomId={id}
      onBack={goBack}
      onWrite={() =>
        router.navigate({ pathname: "/compose", params: { room: id } })
      }
    />
  );
}
