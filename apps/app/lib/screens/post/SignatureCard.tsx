import { verificationWording } from "@osf/core/records";
import { View } from "react-native";
import { Banner, SettingsCard, Text } from "../../components";
import { text } from "../../text";
import type { Post } from "@osf/core/feed";

function Fact(props: { label: string; value: string; mono?: boolean }) {
  return (
    <View>
      <Text variant="caption" color="muted">
        {props.label}
      </Text>
      <Text selectable variant={props.mono ? "mono" : "small"}>
        {props.value}
      </Text>
    </View>
  );
}

export function Verification({ post, valid }: { post: Post; valid?: boolean }) {
  const words = text.post.signature;
  if (valid === undefined)
    return <Banner tone="accent" message={words.checking} />;
  if (!valid) return <Banner tone="danger" message={words.failed} />;
  return (
    <Banner
      tone="valid"
      icon="shield-checkmark"
      message={verificationWording(post.fingerprint)}
    />
  );
}

export function SignatureCard({ post }: { post: Post }) {
  const words = text.post.signature;
  return (
    <SettingsCard title={words.title}>
      <Fact label={words.key} value={post.authorKey} mono />
      <Fact label={words.algorithm} value={words.algorithmName} />
      <Fact label={words.hash} value={post.id} mono />
      {post.photoHash && (
        <Fact label={words.photoHash} value={post.photoHash} mono />
      )}
      <Fact label={words.signedAt} value={post.createdAt} mono />
      <Fact
        label={words.route}
        value={`${text.post.origins[post.origin]} · ${text.post.hops(post.hops)}`}
      />
    </SettingsCard>
  );
}
