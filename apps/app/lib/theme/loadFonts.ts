import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { loadAsync } from "expo-font";
import { create } from "zustand";

export const useFontsLoaded = create(() => false);

export async function loadFonts(): Promise<void> {
  await loadAsync({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
    // The system's typeface is better than no app.
  }).catch(() => {});
  useFontsLoaded.setState(true);
}
