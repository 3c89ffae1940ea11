import { Image } from "expo-image";
import { useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { ProgressBar } from "../../components";
import { memoryImageUri } from "../../platform/memoryImage";
import { usePhone } from "../../state/phone";
import { useStoreChanges } from "../../state/storeChanges";
import { text } from "../../text";
import { radius, space, themedStyles } from "../../theme";
import { Detail } from "./Detail";

interface Frame {
  width: number;
  height: number;
  /** Fills a card-sized frame; otherwise the whole photo shows. */
  cropped?: boolean;
}

/** A JPEG drawn from memory. No cache keeps it, on disk or off. */
export function PostPhoto({
  bytes,
  width,
  height,
  cropped,
}: Frame & { /** Undefined while it is read. */ bytes?: Uint8Array }) {
  const styles = useStyles();
  const uri = useMemo(() => bytes && memoryImageUri(bytes), [bytes]);
  const [failed, setFailed] = useState<string>();
  if (uri && uri === failed) {
    return (
      <View style={styles.absent}>
        <Detail icon="image-outline">{text.post.photoUnreadable}</Detail>
      </View>
    );
  }
  const [tallest, widest] = cropped ? [4 / 3, 2.5] : [0.6, 5];
  const aspectRatio = Math.min(widest, Math.max(tallest, width / height));
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {uri && (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={text.post.photo}
          cachePolicy="none"
          contentFit={cropped ? "cover" : "contain"}
          onError={() => setFailed(uri)}
          style={styles.image}
        />
      )}
    </View>
  );
}

function StoredPhoto({ hash, ...frame }: Frame & { hash: string }) {
  const { photos } = usePhone().store;
  const [bytes, setBytes] = useState<Uint8Array>();
  useEffect(() => {
    // Unreadable bytes are drawn as such; the frame must not wait for ever.
    photos.read(hash).then(setBytes, () => setBytes(new Uint8Array()));
  }, [photos, hash]);
  return <PostPhoto bytes={bytes} {...frame} />;
}

/** The photo that a post names, or how much of it has arrived. */
export function HeldPhoto({
  hash,
  cropped,
}: {
  hash: string;
  cropped?: boolean;
}) {
  const styles = useStyles();
  const { photos } = usePhone().store;
  useStoreChanges("photos");
  const held = photos.held(hash);
  if (held) {
    const { width, height } = held;
    // Keyed, so that a recycled row never shows another post's photo.
    return <StoredPhoto key={hash} {...{ hash, width, height, cropped }} />;
  }
  const progress = photos.progress(hash);
  const fraction = progress ? progress.received / progress.total : 0;
  const received = text.post.photoProgress(Math.floor(fraction * 100));
  return (
    <View style={styles.absent}>
      <Detail icon="image-outline">
        {progress
          ? `${text.post.photoMissing} · ${received}`
          : text.post.photoMissing}
      </Detail>
      {progress && <ProgressBar label={received} fraction={fraction} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: "100%",
    borderRadius: radius.control,
    backgroundColor: colors.line,
    overflow: "hidden",
  },
  image: { flex: 1 },
  absent: {
    alignItems: "center",
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
}));
