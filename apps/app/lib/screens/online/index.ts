export { AdvancedOnlineCard } from "./AdvancedOnlineCard";
export { GlobalFeed } from "./GlobalFeed";
export { MissingPost } from "./MissingPost";
export { OnlineProfileCard } from "./OnlineProfileCard";
export { ReportRow } from "./ReportRow";
export { useRefresh } from "./useRefresh";
