import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Banner, Button, ProgressBar, Text, useAction } from "../../components";
import { text } from "../../text";
import { space } from "../../theme";
import { shareBundle } from "../post";
import type { Archive } from "@osf/core/archive";

const words = text.archive;

export function ExportButton({
  archive,
  keys,
  label,
}: {
  archive: Archive;
  keys: string[];
  label: string;
}) {
  const [percent, setPercent] = useState(0);
  const job = useRef<AbortController>(undefined);
  const cancel = () => job.current?.abort();
  // Locking takes this button away, and nothing may leave a locked archive.
  useEffect(() => cancel, []);

  const exporting = useAction(async () => {
    const { signal } = (job.current = new AbortController());
    const onProgress = (fraction: number) =>
      setPercent(Math.floor(fraction * 100));
    setPercent(0);
    try {
      const bundle = await archive.export(keys, { onProgress, signal });
      if (!signal.aborted) await shareBundle(bundle, "archive");
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });

  return (
    <View
      style={{
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
      }}
    >
      {exporting.error && <Banner tone="danger" message={exporting.error} />}
      {exporting.busy ? (
        <>
          <Text variant="caption" color="muted">
            {words.exportingHint}
          </Text>
          <ProgressBar label={words.exporting} fraction={percent / 100} />
          <Button
            variant="secondary"
            label={text.common.cancel}
            onPress={cancel}
          />
        </>
      ) : (
        <Button icon="share-outline" label={label} onPress={exporting.run} />
      )}
    </View>
  );
}
