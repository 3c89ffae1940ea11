import { linkTarget } from "@osf/core/compose";
import { isHttpLink } from "@osf/core/records";
import { StyleSheet, View } from "react-native";
import {
  AuthorName,
  Fingerprint,
  isolate,
  presentableName,
  Row,
  Text,
  UserText,
} from "../../components";
import { usePhone } from "../../state/phone";
import { useStoreChanges } from "../../state/storeChanges";
import { text } from "../../text";
import { space } from "../../theme";
import { Detail } from "./Detail";
import { PostLink } from "./PostLink";
import type { Post } from "@osf/core/feed";
import type { ReactNode } from "react";

type PostFields = Pick<
  Post,
  | "displayName"
  | "fingerprint"
  | "text"
  | "links"
  | "source"
  | "areaLabel"
  | "roomId"
>;

const PREVIEW = { lines: 8, characters: 360 };

/** The start of a long text, cut between words where there is a space. */
function previewOf(words: string): string {
  const lines = words.split("\n", PREVIEW.lines).join("\n");
  const start = [...lines].slice(0, PREVIEW.characters).join("");
  if (start === words) return words;
  const whole = start === lines ? start : start.replace(/\s\S{0,30}$/, "");
  return `${whole.trimEnd()}…`;
}

function RoomName({ roomId }: { roomId: string }) {
  useStoreChanges("rooms");
  const name = usePhone().store.rooms.get(roomId)?.body.name;
  return (
    <Detail icon="people-outline">
      {presentableName(name ?? "") || text.post.unknownRoom}
    </Detail>
  );
}

/** What a post says and who signed it, for a card, a preview or the archive. */
export function PostContent({
  post,
  time,
  photo,
  mode = "full",
}: {
  post: PostFields;
  time?: string;
  /** A `PostPhoto` or a `HeldPhoto`. */
  photo?: ReactNode;
  /** A `card` is cut short; only in `detail` can links be opened. */
  mode?: "card" | "full" | "detail";
}) {
  const { source, areaLabel, roomId } = post;
  const isCard = mode === "card";
  const shown = isCard ? previewOf(post.text) : post.text;
  const lines = isCard ? 2 : undefined;
  const brief = (link: string) => (isCard && linkTarget(link)?.host) || link;
  const references = [
    ...post.links.map((link) => ({
      link,
      icon: "link-outline" as const,
      label: isolate(brief(link)),
    })),
    ...(source ? [source] : []).map((link) => ({
      link,
      icon: "document-text-outline" as const,
      label: text.post.source(isolate(brief(link))),
    })),
  ];

  return (
    <View style={styles.content}>
      <Row wrap style={styles.byline}>
        <View style={styles.author}>
          <AuthorName name={post.displayName} numberOfLines={lines} />
          <Fingerprint value={post.fingerprint} />
        </View>
        {time && (
          <Text variant="caption" color="muted" style={styles.time}>
            {time}
          </Text>
        )}
      </Row>
      <View>
        <UserText
          variant={mode === "detail" ? "large" : "body"}
          selectable={mode === "detail"}
        >
          {shown}
        </UserText>
        {shown !== post.text && (
          <Text variant="label" color="accent">
            {text.post.readMore}
          </Text>
        )}
      </View>
      {photo}
      {(references.length > 0 || areaLabel || roomId) && (
        <View style={styles.details}>
          {references.map((reference, i) =>
            mode === "detail" && isHttpLink(reference.link) ? (
              <PostLink key={i} {...reference} />
            ) : (
              <Detail key={i} icon={reference.icon} lines={lines}>
                {reference.label}
              </Detail>
            ),
          )}
          {areaLabel && (
            <Detail icon="location-outline" lines={lines}>
              {areaLabel}
            </Detail>
          )}
          {roomId && <RoomName roomId={roomId} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  byline: { alignItems: "flex-start", rowGap: 0 },
  author: { flexGrow: 1, flexBasis: 200 },
  time: { paddingTop: 3 },
  details: { gap: space.xs },
});
