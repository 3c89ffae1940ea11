import { Failure } from "@osf/core/failure";
import { PhotoFailure } from "@osf/core/photos";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Banner, Card, ProgressBar, Row, Text } from "../../components";
import { radios } from "../../platform/radios";
import { useCompose } from "../../state/compose";
import { failureText, text } from "../../text";
import { space } from "../../theme";
import { PostPhoto } from "../post";
import { RemoveButton } from "./RemoveButton";
import type { PhotoPicking } from "./usePhotoPicking";
import type { Composer } from "@osf/core/compose";

const words = text.compose.photo;
const PROGRESS = { checking: 0.1, resizing: 0.35, encoding: 0.8 };
const OPEN_SETTINGS = {
  label: text.compose.openSettings,
  onPress: () => void radios.openSettings("app"),
};

/** Progress or a refusal, beside the buttons that caused it. */
export function PhotoStatus({ step, error }: PhotoPicking) {
  if (step) {
    return (
      <View style={styles.progress}>
        <Text variant="caption" color="muted">
          {words.steps[step]}
        </Text>
        <ProgressBar label={words.steps[step]} fraction={PROGRESS[step]} />
      </View>
    );
  }
  if (!error) return null;
  const denied = error instanceof Failure && error.code === "camera_denied";
  return (
    <Banner
      tone="danger"
      title={words.refused}
      message={
        error instanceof PhotoFailure
          ? words.refusals[error.code](error.format)
          : failureText(error)
      }
      action={denied ? OPEN_SETTINGS : undefined}
    />
  );
}

/** Compact, so that the text stays in view. The review shows it whole. */
export function PhotoAttachment({ composer }: { composer: Composer }) {
  const photo = useCompose(({ draft }) => draft.photo);
  // Beside the thumbnail, large text would get one word to a line.
  const stacked = useWindowDimensions().fontScale > 1.3;
  if (!photo) return null;
  const { jpeg, width, height } = photo;
  const facts = (
    <>
      <Text variant="label">{words.facts(width, height, jpeg.length)}</Text>
      <Text variant="caption" color="muted">
        {words.stripped}
      </Text>
    </>
  );
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <View style={styles.thumbnail}>
          <PostPhoto cropped bytes={jpeg} width={1} height={1} />
        </View>
        <View style={styles.facts}>{!stacked && facts}</View>
        <RemoveButton
          label={words.remove}
          onPress={() => composer.edit({ photo: null })}
        />
      </Row>
      {stacked && <View style={styles.below}>{facts}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs, paddingHorizontal: space.xs },
  card: { padding: space.sm, paddingRight: 0 },
  thumbnail: { width: "30%", maxWidth: 160 },
  below: { paddingRight: space.sm },
  facts: { flex: 1, marginRight: -space.md },
});
