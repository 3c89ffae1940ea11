export { NearbyScreen as default } from "../../lib/screens/nearby";
