import { router } from "expo-router";
import { SettingsScreen } from "../../lib/screens/settings";

export default function SettingsRoute() {
  return (
    <SettingsScreen
      onOpenMutes={() => router.navigate("/mutes")}
      onOpenAdvanced={() => router.navigate("/advanced")}
    />
  );
}
