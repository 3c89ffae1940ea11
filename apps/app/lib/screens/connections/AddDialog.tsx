import { useState } from "react";
import {
  Banner,
  Button,
  ConfirmDialog,
  Input,
  showToast,
  useAction,
} from "../../components";
import {
  allowCamera,
  canScan,
  openCameraSettings,
  Scanner,
} from "../../platform/scanner";
import { useConnections } from "../../state/connections";
import { text } from "../../text";

const words = text.connections.adding;

export function AddDialog({ onClose }: { onClose(): void }) {
  const connections = useConnections();
  const [code, setCode] = useState("");
  const [camera, setCamera] = useState<"off" | "on" | "unavailable">("off");
  const add = useAction(async (typed: string) => {
    const outcome = await connections.add(typed);
    onClose();
    showToast(words.outcomes[outcome]);
  });
  const scan = useAction(async () =>
    setCamera((await allowCamera()) ? "on" : "unavailable"),
  );

  function onScan(scanned: string) {
    setCamera("off");
    setCode(scanned);
    void add.run(scanned);
  }

  return (
    <ConfirmDialog
      title={words.title}
      confirmLabel={words.confirm}
      onConfirm={() => add.run(code).then(() => false)}
      onClose={onClose}
    >
      {camera === "on" ? (
        <Scanner
          label={words.viewfinder}
          onScan={onScan}
          onError={() => setCamera("unavailable")}
        />
      ) : (
        canScan && (
          <Button
            variant="secondary"
            icon="scan-outline"
            label={words.scan}
            onPress={scan.run}
          />
        )
      )}
      {(camera === "unavailable" || scan.error) && (
        <Banner
          message={words.noCamera}
          action={{ label: words.openSettings, onPress: openCameraSettings }}
        />
      )}
      <Input
        mono
        multiline
        label={words.field}
        hint={words.hint}
        error={add.error}
        value={code}
        onChangeText={(typed) => {
          setCode(typed);
          add.clearError();
        }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
