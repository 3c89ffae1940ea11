import { Failure } from "@osf/core/failure";
import { LIMITS } from "@osf/core/records";
import { createRoom } from "@osf/core/rooms";
import { format } from "date-fns/format";
import { useState } from "react";
import {
  Button,
  ConfirmDialog,
  FilterPills,
  Input,
  Toggle,
  useAction,
} from "../../components";
import { DatePicker } from "../../platform/datePicker";
import { currentArea } from "../../platform/location";
import { usePhone } from "../../state/phone";
import { failureText, text } from "../../text";
import type { RoomInput } from "@osf/core/rooms";

const words = text.rooms.form;
const KINDS = (["location", "event"] as const).map((value) => ({
  value,
  label: text.rooms.kinds[value],
}));
const EMPTY: Required<RoomInput> = {
  name: "",
  kind: "location",
  area: "",
  eventDate: null,
};

function fieldOf(error: unknown): "name" | "area" | undefined {
  if (!(error instanceof Failure)) return undefined;
  if (error.code === "room_name_invalid") return "name";
  return error.code.startsWith("area_") ? "area" : undefined;
}

export function NewRoomDialog({
  onCreated,
  onClose,
}: {
  onCreated(roomId: string): void;
  onClose(): void;
}) {
  const phone = usePhone();
  const [room, setRoom] = useState(EMPTY);
  const [errors, setErrors] = useState<{ name?: string; area?: string }>({});
  const today = () => format(phone.ports.clock.now(), "yyyy-MM-dd");

  function change(fields: Partial<RoomInput>) {
    setRoom({ ...room, ...fields });
    setErrors({});
  }

  const locate = useAction(async () => {
    const area = await currentArea();
    // What was typed while waiting for the fix stays.
    setRoom((latest) => ({ ...latest, area: latest.area || area }));
  });

  async function create() {
    try {
      onCreated(await createRoom(phone, room));
    } catch (error) {
      const field = fieldOf(error);
      if (!field) throw error;
      setErrors({ [field]: failureText(error) });
      return false;
    }
  }

  return (
    <ConfirmDialog
      title={words.title}
      message={words.warning}
      confirmLabel={words.confirm}
      onConfirm={create}
      onClose={onClose}
    >
      <Input
        label={words.name}
        limit={LIMITS.roomName}
        error={errors.name}
        value={room.name}
        onChangeText={(name) => change({ name })}
      />
      <FilterPills
        label={words.kind}
        options={KINDS}
        value={room.kind}
        onChange={(kind) => change({ kind })}
      />
      {room.kind === "event" && (
        <>
          <Toggle
            label={words.dated}
            value={room.eventDate !== null}
            onChange={(dated) => change({ eventDate: dated ? today() : null })}
          />
          {room.eventDate !== null && (
            <DatePicker
              label={words.date}
              value={room.eventDate}
              onChange={(eventDate) => change({ eventDate })}
            />
          )}
        </>
      )}
      <Input
        label={words.area}
        hint={words.areaHint}
        error={errors.area ?? (room.area ? undefined : locate.error)}
        autoComplete="off"
        autoCorrect={false}
        value={room.area}
        onChangeText={(area) => change({ area })}
      />
      {room.area === "" && (
        <Button
          variant="secondary"
          icon="navigate-outline"
          label={text.compose.area.locate}
          busy={locate.busy}
          onPress={locate.run}
        />
      )}
    </ConfirmDialog>
  );
}
