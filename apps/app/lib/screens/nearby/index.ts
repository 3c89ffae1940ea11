export { NearbyScreen } from "./NearbyScreen";
