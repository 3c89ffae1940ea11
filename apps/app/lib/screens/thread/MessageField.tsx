import { MAX_MESSAGE_CHARACTERS } from "@osf/core/connections";
import { countCharacters } from "@osf/core/records";
import { useState } from "react";
import { View } from "react-native";
import { IconButton, Input, Row, useAction } from "../../components";
import { useConnections } from "../../state/connections";
import { usePhone } from "../../state/phone";
import { text } from "../../text";
import { size, space } from "../../theme";
import type { Peer } from "@osf/core/connections";
import type { Phone } from "@osf/core/phone";

const words = text.connections.thread;

// Leaving a thread keeps what was typed, in memory, until the app closes.
const unsent = new WeakMap<Phone, Record<string, string>>();

export function MessageField({ peer: { threadId, state } }: { peer: Peer }) {
  const phone = usePhone();
  const connections = useConnections();
  const kept = () => unsent.get(phone)?.[threadId] ?? "";
  const [typed, setTyped] = useState(kept);

  function type(next: string) {
    unsent.set(phone, { ...unsent.get(phone), [threadId]: next });
    setTyped(next);
  }

  const send = useAction(async () => {
    await connections.send(threadId, typed);
    // Whatever was typed during the save stays.
    if (kept().startsWith(typed)) type(kept().slice(typed.length));
  });
  const nearLimit = countCharacters(typed) > MAX_MESSAGE_CHARACTERS * 0.9;

  return (
    <Row
      style={{
        alignItems: "flex-end",
        padding: space.lg,
        paddingTop: space.sm,
      }}
    >
      <View style={{ flex: 1 }}>
        <Input
          multiline
          label={words.field}
          limit={nearLimit ? MAX_MESSAGE_CHARACTERS : undefined}
          error={send.error}
          value={typed}
          onChangeText={(next) => {
            type(next);
            send.clearError();
          }}
          style={{ minHeight: size.target, maxHeight: 120 }}
        />
      </View>
      <IconButton
        icon="arrow-up"
        variant="primary"
        label={words.send}
        disabled={state !== "accepted" || typed.trim() === ""}
        onPress={send.run}
      />
    </Row>
  );
}
