import { View } from "react-native";
import { Button, Row } from "../../components";
import { turnOnDiscovery, useDiscoveryOn } from "../../state/nearby";
import { text } from "../../text";
import { space, themedStyles } from "../../theme";
import { Detail } from "./Detail";
import type { Post } from "@osf/core/feed";

const SYNC_LOOKS = {
  pending: { icon: "cloud-upload-outline", color: "muted" },
  uploaded: { icon: "cloud-done-outline", color: "valid" },
  failed: { icon: "cloud-offline-outline", color: "danger" },
} as const;

/** How far one's own post has got. */
export function PostReach({ post }: { post: Post }) {
  const styles = useStyles();
  const discoveryOn = useDiscoveryOn();
  const passed = post.passedTo > 0;
  return (
    <Row wrap style={styles.reach}>
      <View style={styles.facts}>
        <Detail icon="radio-outline" color={passed ? "valid" : "muted"}>
          {passed ? text.post.passedTo(post.passedTo) : text.post.notPassed}
        </Detail>
        <Detail {...SYNC_LOOKS[post.syncState]}>
          {text.post.sync[post.syncState]}
        </Detail>
      </View>
      {!passed && !discoveryOn && (
        <Button
          variant="secondary"
          label={text.post.turnOnNearby}
          onPress={turnOnDiscovery}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  reach: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  facts: { flexGrow: 1, maxWidth: "100%", gap: space.xs },
}));
