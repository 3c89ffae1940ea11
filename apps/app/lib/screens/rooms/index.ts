export { RoomScreen } from "./RoomScreen";
export { RoomsSegment } from "./RoomsSegment";
