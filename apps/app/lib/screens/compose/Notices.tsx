import { isClockBehind } from "@osf/core/compose";
import { Banner } from "../../components";
import { build } from "../../platform/build";
import { useCompose } from "../../state/compose";
import { usePhone } from "../../state/phone";
import { failureText, text } from "../../text";

const words = text.compose;

export function Notices() {
  const now = usePhone().ports.clock.now();
  const saveError = useCompose((state) => state.saveError);
  return (
    <>
      {isClockBehind(now, Date.parse(build.buildDate)) && (
        <Banner
          title={words.clockTitle}
          message={words.clockBehind(text.dates.dateAndTime(now))}
        />
      )}
      {!!saveError && (
        <Banner title={words.draftNotSaved} message={failureText(saveError)} />
      )}
    </>
  );
}
