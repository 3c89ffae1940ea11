export { TabLayout as default } from "../../lib/screens/shell/TabLayout";
