import { useState } from "react";
import { onlineOf } from "../../state/online";
import { usePhone } from "../../state/phone";
import { NameStep } from "./NameStep";
import { ProfileStep } from "./ProfileStep";
import { Welcome } from "./Welcome";

export function Onboarding({ onDone }: { onDone(): void }) {
  const phone = usePhone();
  const [step, setStep] = useState<"welcome" | "name" | "profile">("welcome");

  function afterIdentity() {
    if (onlineOf(phone).status().state === "no_server") onDone();
    else setStep("profile");
  }

  if (step === "welcome")
    return (
      <Welcome onStart={() => setStep("name")} onRestored={afterIdentity} />
    );
  if (step === "name") {
    return (
      <NameStep onBack={() => setStep("welcome")} onCreated={afterIdentity} />
    );
  }
  return <ProfileStep onDone={onDone} />;
}
