import { memo } from "react";
import { View } from "react-native";
import {
  AuthorName,
  Fingerprint,
  Icon,
  Row,
  Text,
  Touchable,
  UserText,
} from "../../components";
import { openPost } from "../../state/navigation";
import { text } from "../../text";
import { radius, size, space, themedStyles } from "../../theme";
import { usePost } from "../post/usePost";
import type { Message } from "@osf/core/connections";

const words = text.connections.thread;

/** Whatever would hide or cover the post in a feed leaves only the link here. */
function SharedPost({ id }: { id: string }) {
  const post = usePost(id);
  return (
    <Touchable wide onPress={() => openPost(id)} style={useStyles().shared}>
      <Row gap="xs">
        <Text variant="label" color="accent">
          {words.sharedPost}
        </Text>
        <Icon name="chevron-forward" size={16} color="accent" />
      </Row>
      {post && !post.hidden && post.standing === "clear" && (
        <>
          <AuthorName name={post.displayName} variant="label" />
          <Fingerprint value={post.fingerprint} />
          <UserText variant="small" numberOfLines={3}>
            {post.text}
          </UserText>
        </>
      )}
    </Touchable>
  );
}

export const Bubble = memo(function Bubble(message: Message) {
  const styles = useStyles();
  const { direction, delivered, postId, sentAt } = message;
  const time = text.dates.dateAndTime(sentAt);
  const state = delivered ? words.delivered : words.undelivered;
  return (
    <View style={[styles.bubble, styles[direction]]}>
      {postId && <SharedPost id={postId} />}
      {message.text !== "" && <UserText selectable>{message.text}</UserText>}
      <Text variant="caption" color="muted">
        {direction === "out" ? `${time} · ${state}` : time}
      </Text>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: "80%",
    gap: 2,
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  in: { alignSelf: "flex-start", backgroundColor: colors.input },
  out: { alignSelf: "flex-end", backgroundColor: colors.accentFill },
  shared: { minHeight: size.target, justifyContent: "center", gap: 2 },
}));
