import { IconButton } from "../../components";
import type { IconButtonProps } from "../../components";

/** Takes one part out of the draft. */
export function RemoveButton(button: Omit<IconButtonProps, "icon">) {
  return (
    <IconButton variant="plain" color="muted" icon="close-circle" {...button} />
  );
}
