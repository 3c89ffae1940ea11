import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { failureText } from "../text";
import { radius, space, themedStyles } from "../theme";
import { TONE_ICONS } from "./Banner";
import { Icon } from "./Icon";
import { Text } from "./Text";
import type { Tone } from "./Chip";
import type { ToastConfigParams } from "react-native-toast-message";

export function showToast(message: string, tone: Tone = "valid"): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: "notice",
    text1: message,
    props: { tone },
    visibilityTime: tone === "danger" ? 6_000 : 3_000,
  });
}

export function showFailure(error: unknown): void {
  showToast(failureText(error), "danger");
}

function Notice({ text1, props }: ToastConfigParams<{ tone: Tone }>) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.notice}>
      <Icon name={TONE_ICONS[props.tone]} color={props.tone} />
      <Text variant="small" style={styles.words}>
        {text1}
      </Text>
    </View>
  );
}

const config = {
  notice: (params: ToastConfigParams<{ tone: Tone }>) =>
    params.isVisible && <Notice {...params} />,
  // The library draws this kind, empty, until the first toast is shown.
  success: () => null,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} topOffset={top + space.md} swipeable={false} />;
}

const useStyles = themedStyles((colors) => ({
  notice: {
    maxWidth: 400,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginHorizontal: space.xxl * 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: colors.lift,
    pointerEvents: "none",
  },
  words: { flexShrink: 1 },
}));
