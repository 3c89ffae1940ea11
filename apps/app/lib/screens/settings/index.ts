export { AdvancedScreen } from "./AdvancedScreen";
export { ResetDialog } from "./ResetDialog";
export { RestoreButton } from "./RestoreButton";
export { SettingsScreen } from "./SettingsScreen";
