import { countCharacters } from "@osf/core/records";
import { REPORT_NOTE_LIMIT, REPORT_REASONS } from "@osf/core/sync";
import { useState } from "react";
import { ConfirmDialog, FilterPills, Input } from "../../components";
import { useOnline } from "../../state/online";
import { text } from "../../text";
import type { ReportReason } from "@osf/core/sync";

const words = text.online.report;
const REASONS = REPORT_REASONS.map((value) => ({
  value,
  label: words.reasons[value],
}));

export function ReportDialog({
  postId,
  onClose,
}: {
  postId: string;
  onClose(): void;
}) {
  const { reports } = useOnline();
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState("");
  return (
    <ConfirmDialog
      title={words.title}
      message={words.message}
      confirmLabel={words.send}
      disabled={!reason || countCharacters(note.trim()) > REPORT_NOTE_LIMIT}
      onConfirm={() => reason && reports.submit(postId, reason, note)}
      onClose={onClose}
    >
      <FilterPills<ReportReason>
        label={words.reason}
        options={REASONS}
        value={reason}
        onChange={setReason}
      />
      <Input
        multiline
        label={words.note}
        limit={REPORT_NOTE_LIMIT}
        value={note}
        onChangeText={setNote}
      />
    </ConfirmDialog>
  );
}
