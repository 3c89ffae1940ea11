import { linkTarget } from "@osf/core/compose";
import { useState } from "react";
import { Linking, View } from "react-native";
import {
  Banner,
  ConfirmDialog,
  isolate,
  showToast,
  Text,
  Touchable,
} from "../../components";
import { text } from "../../text";
import { size } from "../../theme";
import { Detail } from "./Detail";
import type { IconName } from "../../components";

/** Opens only after showing where it really goes. */
export function PostLink({
  link,
  icon,
  label,
}: {
  link: string;
  icon: IconName;
  label: string;
}) {
  const [asking, setAsking] = useState(false);
  const words = text.post.link;
  const target = linkTarget(link);
  return (
    <>
      <Touchable
        wide
        aria-label={target ? words.open(target.host) : label}
        onPress={() =>
          target ? setAsking(true) : showToast(words.malformed, "danger")
        }
        style={{ minHeight: size.target, justifyContent: "center" }}
      >
        <Detail icon={icon} color="accent">
          {label}
        </Detail>
      </Touchable>
      {asking && target && (
        <ConfirmDialog
          title={words.title}
          confirmLabel={words.confirm}
          onConfirm={() => Linking.openURL(target.href)}
          onClose={() => setAsking(false)}
        >
          <View>
            <Text color="muted">{words.goesTo}</Text>
            <Text variant="subheading">{target.host}</Text>
          </View>
          {target.unicodeHost && (
            <Banner message={words.lookalike(isolate(target.unicodeHost))} />
          )}
          <Text variant="mono" color="muted" numberOfLines={4}>
            {target.href}
          </Text>
          <Text variant="small" color="muted">
            {words.privacy}
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
