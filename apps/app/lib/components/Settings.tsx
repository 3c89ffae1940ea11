import { StyleSheet, View } from "react-native";
import { size, space } from "../theme";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { IconName } from "./Icon";
import type { ReactNode } from "react";

/** One topic: a heading over rows, toggles or anything else. */
export function SettingsCard({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  return (
    <Card>
      {title && (
        <Text heading={2} variant="label" color="muted">
          {title}
        </Text>
      )}
      {children}
    </Card>
  );
}

interface Words {
  title: string;
  hint?: string;
  danger?: boolean;
}

export function RowWords({ title, hint, danger }: Words) {
  return (
    <View style={styles.words}>
      <Text color={danger ? "danger" : "ink"}>{title}</Text>
      {!!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** With `onPress` the whole row is a button; without, it may hold one. */
export function SettingsRow({
  icon,
  onPress,
  disabled,
  trailing,
  ...words
}: Words & {
  icon?: IconName;
  onPress?(): void;
  disabled?: boolean;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
}) {
  const content = (
    <>
      {icon && <Icon name={icon} color={words.danger ? "danger" : "accent"} />}
      <RowWords {...words} />
      {trailing ??
        (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable wide onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  words: { flex: 1 },
});
