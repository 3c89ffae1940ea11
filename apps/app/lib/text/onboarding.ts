export const onboarding = {
  headline: "News without the internet",
  promises: "No account · Phone to phone · Signed",
  start: "Get started",
  title: "Choose a name",
  nameLabel: "Display name",
  nameHint:
    "Everyone sees it on your posts. It need not be your real name, and you can change it.",
  keyTitle: "Your key stays on this phone",
  keyBody:
    "It signs each post, so that anyone can check that nothing was changed on the way.",
  recallTitle: "Public posts cannot be recalled",
  recallBody:
    "Other phones, relays and archives keep copies. Deleting a post removes only yours.",
  create: "Create identity",
  ready: "You are ready",
  fingerprintHint:
    "This fingerprint appears on all your posts. Anyone can copy a name, but nobody can sign with your key.",
  skip: "Skip for now",
};
