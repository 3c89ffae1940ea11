import { useState } from "react";
import { NameStep } from "./NameStep";
import { Welcome } from "./Welcome";

export function Onboarding({ onDone }: { onDone(): void }) {
  const [step, setStep] = useState<"welcome" | "name">("welcome");
  if (step === "welcome") return <Welcome onStart={() => setStep("name")} />;
  return <NameStep onBack={() => setStep("welcome")} onCreated={onDone} />;
}
