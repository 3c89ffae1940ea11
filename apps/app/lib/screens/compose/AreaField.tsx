import { areaLabelOf, problemIn } from "@osf/core/compose";
import { LIMITS } from "@osf/core/records";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components";
import { useCompose } from "../../state/compose";
import { failureText, text } from "../../text";
import { space } from "../../theme";
import { RemovableField } from "./RemovableField";
import type { Locating } from "./useLocating";

const words = text.compose.area;

function hintFor(area: string, { busy, error }: Locating): string {
  if (busy) return words.locating;
  if (error) return failureText(error);
  const label = areaLabelOf({ area });
  return label && label !== area.trim() ? words.sharedAs(label) : words.hint;
}

export function AreaField({
  locating,
  attempts,
}: {
  locating: Locating;
  attempts: number;
}) {
  const area = useCompose(({ draft }) => draft.area);
  if (area === null) return null;
  const problem = problemIn.area(area);
  const waiting =
    locating.busy && attempts > 0 ? words.stillLocating : undefined;
  return (
    <View style={styles.area}>
      <RemovableField
        label={words.label}
        placeholder={words.placeholder}
        // Keyboards must not learn an exact position.
        autoCorrect={false}
        autoComplete="off"
        limit={LIMITS.areaLabel}
        value={area}
        hint={hintFor(area, locating)}
        problem={problem ? text.compose.failures[problem] : waiting}
        attempts={attempts}
        onChangeText={locating.setArea}
        removeLabel={words.remove}
        onRemove={() => locating.setArea(null)}
      />
      {area === "" && (
        <Button
          variant="secondary"
          icon="navigate-outline"
          label={words.locate}
          busy={locating.busy}
          onPress={locating.locate}
          style={styles.locate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: space.sm },
  locate: { alignSelf: "flex-start" },
});
