import { useState } from "react";
import { SettingsRow } from "../../components";
import { useOnline } from "../../state/online";
import { text } from "../../text";
import { ReportDialog } from "./ReportDialog";

const words = text.online.report;

/** The Report action, and afterwards how far the report has got. */
export function ReportRow({ postId }: { postId: string }) {
  const report = useOnline().reports.of(postId);
  const [asking, setAsking] = useState(false);
  if (report) {
    return report.sent ? (
      <SettingsRow icon="flag" title={words.sent} hint={words.sentHint} />
    ) : (
      <SettingsRow icon="flag" title={words.queued} hint={words.queuedHint} />
    );
  }
  return (
    <>
      <SettingsRow
        icon="flag-outline"
        title={words.action}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReportDialog postId={postId} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
