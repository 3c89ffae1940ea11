import { attachablePhotoSize } from "@osf/core/photos";
import { useEffect, useState } from "react";
import {
  Button,
  Card,
  Chip,
  presentableName,
  Row,
  Text,
  UserText,
} from "../../components";
import { text } from "../../text";
import { PostContent, PostPhoto } from "../post";
import { Detail } from "../post/Detail";
import type { Archive, ArchivedPost } from "@osf/core/archive";

const words = text.archive;

interface Source {
  archive: Archive;
  copyKey: string;
}

function SavedPhoto({ archive, copyKey }: Source) {
  const [bytes, setBytes] = useState<Uint8Array>();
  useEffect(() => {
    const unreadable = new Uint8Array();
    archive.photo(copyKey).then(
      (read) => setBytes(read ?? unreadable),
      () => setBytes(unreadable),
    );
  }, [archive, copyKey]);
  const size = (bytes && attachablePhotoSize(bytes)) || { width: 4, height: 3 };
  return <PostPhoto bytes={bytes} {...size} />;
}

function Contents({ post, ...source }: Source & { post: ArchivedPost }) {
  const room = presentableName(post.roomName ?? "");
  const photos = {
    none: null,
    missing: <Detail icon="image-outline">{text.post.photoMissing}</Detail>,
    // Keyed, so that a recycled row never shows another post's photo.
    held: <SavedPhoto key={source.copyKey} {...source} />,
  };
  return (
    <>
      {post.standing !== "clear" && (
        <Chip
          tone="warning"
          icon="warning"
          label={words.standing[post.standing]}
        />
      )}
      <PostContent
        post={{ ...post, roomId: room ? null : post.roomId }}
        time={text.dates.dateAndTime(post.createdAt)}
        photo={photos[post.photo]}
      />
      {room !== "" && <Detail icon="people-outline">{room}</Detail>}
      <Text variant="caption" color="muted">
        {words.savedOn(text.dates.date(post.savedAt))}
      </Text>
      {post.note && (
        <>
          <Chip icon="create-outline" label={words.note} />
          <UserText variant="small">{post.note}</UserText>
        </>
      )}
    </>
  );
}

export function SavedPost({
  selected,
  onSelect,
  onRemove,
  ...source
}: Source & { selected: boolean; onSelect(): void; onRemove(): void }) {
  const post = source.archive.post(source.copyKey);
  return (
    <Card role="article" badge="archive">
      {post ? (
        <Contents post={post} {...source} />
      ) : (
        <Text color="muted">{words.damaged}</Text>
      )}
      <Row wrap style={{ justifyContent: "space-between" }}>
        <Button
          variant="secondary"
          role="checkbox"
          aria-checked={selected}
          icon={selected ? "checkbox" : "square-outline"}
          label={words.select}
          onPress={onSelect}
        />
        <Button
          variant="quiet"
          icon="trash-outline"
          label={words.remove}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}
