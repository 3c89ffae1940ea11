import { buildBundle } from "@osf/core/evidence";
import { useState } from "react";
import {
  AuthorName,
  Banner,
  Button,
  ConfirmDialog,
  Fingerprint,
  SettingsRow,
  showToast,
  useAction,
} from "../../components";
import { usePhone } from "../../state/phone";
import { text } from "../../text";
import { shareBundle } from "./shareBundle";
import type { Post } from "@osf/core/feed";

export function ExportButton({ id }: { id: string }) {
  const phone = usePhone();
  const exporting = useAction(async () =>
    shareBundle(await buildBundle(phone, [id]), id.slice(0, 12)),
  );
  return (
    <>
      <Button
        icon="share-outline"
        label={text.post.export.action}
        accessibilityHint={text.post.export.hint}
        busy={exporting.busy}
        onPress={exporting.run}
      />
      {exporting.error && <Banner tone="danger" message={exporting.error} />}
    </>
  );
}

export function MuteRow({ post, onDone }: { post: Post; onDone(): void }) {
  const { feed } = usePhone();
  const [asking, setAsking] = useState(false);
  const words = text.mutes;
  async function mute() {
    await feed.mute(post.authorKey);
    onDone();
    showToast(words.muted);
  }
  return (
    <>
      <SettingsRow
        icon="volume-mute-outline"
        title={words.mute}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={words.muteTitle}
          message={words.muteMessage}
          confirmLabel={words.muteConfirm}
          onConfirm={mute}
          onClose={() => setAsking(false)}
        >
          <AuthorName name={post.displayName} />
          <Fingerprint value={post.fingerprint} />
        </ConfirmDialog>
      )}
    </>
  );
}

export function DeleteRow({ id, onDone }: { id: string; onDone(): void }) {
  const { store } = usePhone();
  const [asking, setAsking] = useState(false);
  const words = text.post.delete;
  async function remove() {
    await store.posts.delete(id);
    onDone();
    showToast(words.done);
  }
  return (
    <>
      <SettingsRow
        danger
        icon="trash-outline"
        title={words.action}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          danger
          title={words.title}
          message={words.message}
          confirmLabel={words.confirm}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
