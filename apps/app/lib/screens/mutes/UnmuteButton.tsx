import { Button, showFailure, showToast } from "../../components";
import { usePhone } from "../../state/phone";
import { text } from "../../text";

export function UnmuteButton({
  authorKey,
  author,
}: {
  authorKey: string;
  /** Tells screen readers which of several buttons this is. */
  author?: string;
}) {
  const { feed } = usePhone();
  const words = text.mutes;
  return (
    <Button
      variant="secondary"
      label={words.unmute}
      aria-label={author && words.unmuteAuthor(author)}
      onPress={() =>
        feed.unmute(authorKey).then(() => showToast(words.unmuted), showFailure)
      }
    />
  );
}
