import { LIMITS } from "@osf/core/records";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { IconButton } from "../../components";
import { useCompose } from "../../state/compose";
import { text } from "../../text";
import { radius, space, themedStyles } from "../../theme";
import type { Locating } from "./useLocating";
import type { PhotoPicking } from "./usePhotoPicking";
import type { IconButtonProps } from "../../components";
import type { Composer } from "@osf/core/compose";

const words = text.compose.tools;

function Tool({ used, ...button }: IconButtonProps & { used?: boolean }) {
  const styles = useStyles();
  return (
    <IconButton
      {...button}
      variant="plain"
      color="accent"
      style={used && styles.used}
    />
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
    <View role="toolbar" aria-label={words.label} style={styles.pill}>
      <Tool
        icon={has.photo ? "image" : "image-outline"}
        label={words.library}
        used={has.photo}
        disabled={!!photo.step}
        onPress={() => photo.pick("library")}
      />
      <Tool
        icon="camera-outline"
        label={words.camera}
        disabled={!!photo.step}
        onPress={() => photo.pick("camera")}
      />
      <Tool
        icon="link-outline"
        label={words.link}
        used={has.links > 0}
        disabled={has.links >= LIMITS.links}
        onPress={() =>
          composer.edit({ links: [...composer.state.draft.links, ""] })
        }
      />
      <Tool
        icon={has.source ? "document-text" : "document-text-outline"}
        label={words.source}
        used={has.source}
        disabled={has.source}
        onPress={() => composer.edit({ source: "" })}
      />
      <Tool
        role="switch"
        aria-checked={has.area}
        icon={has.area ? "location" : "location-outline"}
        label={words.area}
        used={has.area}
        onPress={() => (has.area ? locating.setArea(null) : locating.locate())}
      />
      <Tool
        icon={has.room ? "people" : "people-outline"}
        label={words.room}
        used={has.room}
        onPress={onRoom}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    justifyContent: "space-between",
    padding: space.xs / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
    boxShadow: colors.glow,
  },
  used: { backgroundColor: colors.accentFill },
}));
