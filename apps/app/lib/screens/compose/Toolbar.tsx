import { LIMITS } from "@osf/core/records";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Icon, Text, Touchable } from "../../components";
import { useCompose } from "../../state/compose";
import { text } from "../../text";
import { radius, size, space, themedStyles } from "../../theme";
import type { Locating } from "./useLocating";
import type { PhotoPicking } from "./usePhotoPicking";
import type { TouchableProps } from "../../components";
import type { Composer } from "@osf/core/compose";

const { tools } = text.compose;

interface ToolProps extends Omit<TouchableProps, "children"> {
  /** Filled once the post has this part. */
  icon: "image" | "camera" | "link" | "document-text" | "location" | "people";
  words: { label: string; caption: string };
  used?: boolean;
}

function Tool({ icon, words, used, ...button }: ToolProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={words.label} {...button} style={styles.tool}>
      <Icon name={used ? icon : `${icon}-outline`} color="accent" />
      {/* Six must fit across a small phone, like a tab bar's labels. */}
      <Text color="accent" maxFontSizeMultiplier={1.1} style={styles.caption}>
        {words.caption}
      </Text>
    </Touchable>
  );
}

export function Toolbar({
  composer,
  photo,
  locating,
  onRoom,
}: {
  composer: Composer;
  photo: PhotoPicking;
  locating: Locating;
  onRoom(): void;
}) {
  const styles = useStyles();
  const has = useCompose(
    useShallow(({ draft }) => ({
      photo: draft.photo !== null,
      links: draft.links.length,
      source: draft.source !== null,
      area: draft.area !== null,
      room: draft.roomId !== null,
    })),
  );
  return (
    <View role="toolbar" aria-label={tools.label} style={styles.pill}>
      <Tool
        icon="image"
        words={tools.library}
        used={has.photo}
        disabled={!!photo.step}
        onPress={() => photo.pick("library")}
      />
      <Tool
        icon="camera"
        words={tools.camera}
        disabled={!!photo.step}
        onPress={() => photo.pick("camera")}
      />
      <Tool
        icon="link"
        words={tools.link}
        used={has.links > 0}
        disabled={has.links >= LIMITS.links}
        onPress={() =>
          composer.edit({ links: [...composer.state.draft.links, ""] })
        }
      />
      <Tool
        icon="document-text"
        words={tools.source}
        used={has.source}
        disabled={has.source}
        onPress={() => composer.edit({ source: "" })}
      />
      <Tool
        role="switch"
        aria-checked={has.area}
        icon="location"
        words={tools.area}
        used={has.area}
        onPress={() => (has.area ? locating.setArea(null) : locating.locate())}
      />
      <Tool icon="people" words={tools.room} used={has.room} onPress={onRoom} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    padding: space.xs / 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
    boxShadow: colors.glow,
  },
  tool: {
    flex: 1,
    minHeight: size.target + space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  caption: { fontSize: 11, lineHeight: 14 },
}));
