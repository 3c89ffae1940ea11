import { groupedCode } from "@osf/core/connections";
import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Banner, Button, Dialog, Text, useAction } from "../../components";
import { useConnections } from "../../state/connections";
import { text } from "../../text";
import { space } from "../../theme";

const words = text.connections.code;

export function CodeDialog({ onClose }: { onClose(): void }) {
  const code = useConnections().ownCode();
  const [copied, setCopied] = useState(false);
  const copy = useAction(async () => setCopied(await setStringAsync(code)));
  return (
    <Dialog title={words.title} onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label={words.picture}
        style={{ alignSelf: "center" }}
      >
        {/* Black on white in both themes, which is what scanners expect. */}
        <QRCode value={code} size={200} quietZone={space.xl} />
      </View>
      <Text selectable center variant="mono">
        {groupedCode(code)}
      </Text>
      <Button
        icon={copied ? "checkmark" : "copy-outline"}
        label={copied ? words.copied : words.copy}
        onPress={copy.run}
      />
      {copy.error && <Banner tone="danger" message={copy.error} />}
      <Text variant="small" color="muted">
        {words.hint}
      </Text>
    </Dialog>
  );
}
