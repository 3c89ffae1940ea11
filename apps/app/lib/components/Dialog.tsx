import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { text } from "../text";
import { radius, space, themedStyles } from "../theme";
import { useReducedMotion } from "../theme/motion";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { Text } from "./Text";
import { useAction } from "./useAction";
import type { ReactNode } from "react";

interface DialogProps {
  title: string;
  message?: string;
  /** Cancel, Escape or Android's Back. A tap outside never loses typed text. */
  onClose(): void;
  children?: ReactNode;
}

/** Shown for as long as it is mounted. The body scrolls; the footer stays. */
export function Dialog({
  title,
  message,
  onClose,
  footer,
  children,
}: DialogProps & { footer?: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.panel,
            { marginTop: top + space.lg, marginBottom: bottom + space.lg },
          ]}
        >
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.body}
          >
            <Text heading={2} variant="subheading">
              {title}
            </Text>
            {message && <Text color="muted">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.footer}>
            {footer ?? (
              <Button
                variant="secondary"
                label={text.common.close}
                onPress={onClose}
              />
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * Asks, or holds a form. It is busy while `onConfirm` runs, closes when that
 * resolves, and shows why if it throws. Returning false keeps it open, for a
 * form that shows an error beside a field.
 */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = text.common.cancel,
  onConfirm,
  danger,
  disabled,
  ...dialog
}: DialogProps & {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): unknown;
  danger?: boolean;
  disabled?: boolean;
}) {
  const styles = useStyles();
  const confirm = useAction(async () => {
    if ((await onConfirm()) !== false) dialog.onClose();
  });
  const cancel = () => confirm.busy || dialog.onClose();
  return (
    <Dialog
      {...dialog}
      onClose={cancel}
      footer={
        <>
          {confirm.error && <Banner tone="danger" message={confirm.error} />}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={cancel}
              style={styles.button}
            />
            <Button
              variant={danger ? "danger" : "primary"}
              label={confirmLabel}
              busy={confirm.busy}
              disabled={disabled}
              onPress={confirm.run}
              style={styles.button}
            />
          </View>
        </>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 440,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
    overflow: "hidden",
  },
  scroller: { outlineWidth: 0, outlineStyle: "solid" },
  body: { gap: space.md, padding: space.xl, paddingBottom: space.sm },
  footer: { gap: space.md, padding: space.xl, paddingTop: space.lg },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
}));
