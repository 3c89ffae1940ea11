import { problemIn } from "@osf/core/compose";
import { LIMITS } from "@osf/core/records";
import { useCompose } from "../../state/compose";
import { text } from "../../text";
import { RemovableField } from "./RemovableField";
import type { Composer, InputFailure } from "@osf/core/compose";

const words = text.compose;

interface Props {
  composer: Composer;
  attempts: number;
}

const worded = (problem?: InputFailure) => problem && words.failures[problem];

export function LinkFields({ composer, attempts }: Props) {
  const links = useCompose(({ draft }) => draft.links);
  return links.map((link, i) => (
    <RemovableField
      key={i}
      label={words.link.label(i + 1)}
      placeholder={words.link.placeholder}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      value={link}
      problem={worded(problemIn.link(link))}
      attempts={attempts}
      onChangeText={(typed) =>
        composer.edit({ links: links.map((old, j) => (j === i ? typed : old)) })
      }
      removeLabel={words.link.remove(i + 1)}
      onRemove={() => composer.edit({ links: links.filter((_, j) => j !== i) })}
    />
  ));
}

export function SourceField({ composer, attempts }: Props) {
  const source = useCompose(({ draft }) => draft.source);
  if (source === null) return null;
  return (
    <RemovableField
      label={words.source.label}
      placeholder={words.source.placeholder}
      // A capital would stop `example.org` from being read as a link.
      autoCapitalize="none"
      limit={LIMITS.source}
      value={source}
      problem={worded(problemIn.source(source))}
      attempts={attempts}
      onChangeText={(typed) => composer.edit({ source: typed })}
      removeLabel={words.source.remove}
      onRemove={() => composer.edit({ source: null })}
    />
  );
}
