import { buildBundle } from "@osf/core/evidence";
import { useState } from "react";
import { View } from "react-native";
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
import type { IconName } from "../../components";
import type { Post } from "@osf/core/feed";
import type { ReactNode } from "react";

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

/** An action that asks first, and then leaves the post behind. */
function LeavingRow({
  icon,
  words,
  danger,
  run,
  onDone,
  children,
}: {
  icon: IconName;
  words: Record<"action" | "title" | "message" | "confirm" | "done", string>;
  danger?: boolean;
  run(): Promise<unknown>;
  onDone(): void;
  children?: ReactNode;
}) {
  const [asking, setAsking] = useState(false);
  async function confirm() {
    await run();
    onDone();
    showToast(words.done);
  }
  return (
    <>
      <SettingsRow
        danger={danger}
        icon={icon}
        title={words.action}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          danger={danger}
          title={words.title}
          message={words.message}
          confirmLabel={words.confirm}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        >
          {children}
        </ConfirmDialog>
      )}
    </>
  );
}

export function MuteRow({ post, onDone }: { post: Post; onDone(): void }) {
  const { feed } = usePhone();
  return (
    <LeavingRow
      icon="volume-mute-outline"
      words={text.mutes.mute}
      run={() => feed.mute(post.authorKey)}
      onDone={onDone}
    >
      <View>
        <AuthorName name={post.displayName} />
        <Fingerprint value={post.fingerprint} />
      </View>
    </LeavingRow>
  );
}

export function DeleteRow({ id, onDone }: { id: string; onDone(): void }) {
  const { posts } = usePhone().store;
  return (
    <LeavingRow
      danger
      icon="trash-outline"
      words={text.post.delete}
      run={() => posts.delete(id)}
      onDone={onDone}
    />
  );
}
