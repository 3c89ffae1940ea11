import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { text } from "../text";
import { size, space, themedStyles } from "../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import type { ReactNode } from "react";

export interface ScreenProps {
  /** A node, such as an `AuthorName`, must be a level 1 heading itself. */
  title?: ReactNode;
  /** Left out on a tab, whose title is then large. */
  onBack?(): void;
  /** A cross in place of the arrow, for a screen that is a task. */
  closes?: boolean;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
  /** False for a list, which then scrolls and pads itself. */
  scroll?: boolean;
  /** Stays above the keyboard and the home bar, and pads itself. */
  footer?: ReactNode;
  maxWidth?: number;
  children?: ReactNode;
}

export function Screen({
  title,
  onBack,
  closes,
  actions,
  scroll = true,
  footer,
  maxWidth = size.content,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = [styles.column, { maxWidth }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so that inset is not added again.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.page}
    >
      <View
        role="main"
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {(title || onBack) && (
          <View style={[column, styles.header]}>
            {onBack && (
              <IconButton
                icon={closes ? "close" : "chevron-back"}
                label={closes ? text.common.close : text.common.back}
                onPress={onBack}
              />
            )}
            <View style={styles.fill}>
              {typeof title === "string" ? (
                <Text
                  heading={1}
                  variant={onBack ? "subheading" : "title"}
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.5}
                >
                  {title}
                </Text>
              ) : (
                title
              )}
            </View>
            {actions}
          </View>
        )}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer && <View style={column}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: "100%", alignSelf: "center" },
  header: {
    minHeight: size.target + space.md + space.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
}));
