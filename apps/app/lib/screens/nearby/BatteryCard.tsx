import { SettingsCard, showFailure, Toggle } from "../../components";
import { useNearby } from "../../state/nearby";
import { text } from "../../text";

const words = text.nearby.battery;

export function BatteryCard() {
  const { nearby, state } = useNearby();
  return (
    <SettingsCard title={words.title}>
      <Toggle
        label={words.override}
        hint={state.textOnly ? words.textOnly : words.withPhotos}
        value={state.photosOnLowBattery}
        onChange={(on) => nearby.setPhotosOnLowBattery(on).catch(showFailure)}
      />
    </SettingsCard>
  );
}
