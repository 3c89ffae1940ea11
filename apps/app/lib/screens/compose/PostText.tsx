import { Platform, TextInput } from "react-native";
import { needsTallLines } from "../../components";
import { useCompose } from "../../state/compose";
import { text } from "../../text";
import { themedStyles, typography, useColors } from "../../theme";
import type { Composer } from "@osf/core/compose";

/** The borderless page. Only it and the counter redraw on a keystroke. */
export function PostText({ composer }: { composer: Composer }) {
  const styles = useStyles();
  const colors = useColors();
  const value = useCompose(({ draft }) => draft.text);
  const alone = useCompose(
    ({ draft }) =>
      !draft.photo &&
      !draft.links.length &&
      (draft.source ?? draft.area) === null,
  );
  return (
    <TextInput
      multiline
      autoFocus
      scrollEnabled={false}
      aria-label={text.compose.textLabel}
      placeholder={text.compose.placeholder}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      value={value}
      onChangeText={(typed) => composer.edit({ text: typed })}
      style={[
        styles.page,
        alone && styles.filling,
        needsTallLines(value) && styles.tall,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    ...typography.large,
    minHeight: typography.large.lineHeight * 3,
    padding: 0,
    color: colors.ink,
    textAlignVertical: "top",
    // The caret shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
    // A phone's field grows with its text unasked.
    ...(Platform.OS === "web" && { fieldSizing: "content" }),
  },
  filling: { flexGrow: 1 },
  tall: { lineHeight: typography.large.fontSize * 2 },
}));
