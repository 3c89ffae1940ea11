export { ComposeScreen } from "./ComposeScreen";
