import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { View } from "react-native";
import {
  ConfirmDialog,
  EmptyState,
  IconButton,
  Loading,
  Screen,
} from "../../components";
import { useArchive } from "../../state/archive";
import { failureText, text } from "../../text";
import { space } from "../../theme";
import { ExportButton } from "./ExportButton";
import { SavedPost } from "./SavedPost";
import { Unlock } from "./Unlock";
import type { Archive } from "@osf/core/archive";

const words = text.archive;

function SavedPosts({ archive }: { archive: Archive }) {
  const [selection, setSelection] = useState<ReadonlySet<string>>(new Set());
  const [removing, setRemoving] = useState<string>();
  const keys = archive.keys();
  const selected = keys.filter((key) => selection.has(key));
  const some = selected.length > 0;

  function toggle(key: string) {
    const next = new Set(selection);
    if (!next.delete(key)) next.add(key);
    setSelection(next);
  }

  return (
    <Screen
      title={words.title}
      scroll={keys.length === 0}
      actions={
        <IconButton
          icon="lock-closed-outline"
          label={words.lock}
          onPress={() => archive.lock.close()}
        />
      }
      footer={
        keys.length > 0 && (
          <ExportButton
            archive={archive}
            keys={some ? selected : keys}
            label={
              some
                ? words.exportSelected(selected.length)
                : words.exportAll(keys.length)
            }
          />
        )
      }
    >
      {keys.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title={words.empty}
          hint={words.emptyHint}
        />
      ) : (
        <FlashList
          data={keys}
          keyExtractor={(key) => key}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: key }) => (
            <View style={{ paddingHorizontal: space.lg, paddingVertical: 10 }}>
              <SavedPost
                archive={archive}
                copyKey={key}
                selected={selection.has(key)}
                onSelect={() => toggle(key)}
                onRemove={() => setRemoving(key)}
              />
            </View>
          )}
        />
      )}
      {removing && (
        <ConfirmDialog
          danger
          title={words.removeTitle}
          message={words.removeMessage}
          confirmLabel={words.remove}
          onConfirm={() => archive.remove(removing)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Screen>
  );
}

export function ArchiveScreen() {
  const { archive, error } = useArchive();
  if (archive?.lock.isOpen) return <SavedPosts archive={archive} />;
  return (
    <Screen title={words.title}>
      {archive ? (
        <Unlock archive={archive} />
      ) : error ? (
        <EmptyState
          icon="alert-circle-outline"
          title={words.unavailable}
          hint={failureText(error)}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
