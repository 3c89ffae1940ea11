@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url("/demo/fonts/Inter_400Regular");
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url("/demo/fonts/Inter_600SemiBold");
}

:root {
  color-scheme: light dark;
  --desk: light-dark(#eef6f7, #0a1215);
  --page: light-dark(#ddedf0, #111c21);
  --ink: light-dark(#10232a, #eef5f6);
  --muted: light-dark(#435a62, #9fb4ba);
  --accent: light-dark(#0a5a66, #7ad3dc);
  --on-accent: light-dark(#ffffff, #08252a);
  --warning: light-dark(#5c3a00, #fbd98f);
  --warning-fill: light-dark(#fbe3b0, #3a2e14);
  --bezel: light-dark(#10232a, #33474f);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--desk);
  color: var(--ink);
  font:
    14px/1.5 Inter,
    system-ui,
    sans-serif;
}

header {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 16px 16px 0;
  text-align: center;
}

.title,
.controls,
.switches,
main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: 16px;
}

h1 {
  font-size: 24px;
  font-weight: 600;
  letter-spacing: -0.5px;
}

p {
  color: var(--muted);
}

.tag,
#stopped {
  border-radius: 8px;
  padding: 4px 8px;
  background: var(--warning-fill);
  color: var(--warning);
  font-size: 12px;
  font-weight: 600;
}

button {
  min-height: 44px;
  border: 0;
  border-radius: 22px;
  padding: 0 16px;
  background: color-mix(in srgb, var(--accent) 15%, transparent);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  scale: 0.96;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  cursor: pointer;
}

input {
  appearance: none;
  width: 36px;
  height: 20px;
  border: 2px solid var(--muted);
  border-radius: 10px;
  background: radial-gradient(circle, var(--muted) 5px, transparent 6px) left /
    16px no-repeat;
  cursor: inherit;
}

input:checked {
  border-color: var(--accent);
  background: radial-gradient(circle, var(--on-accent) 7px, transparent 8px)
    right / 16px no-repeat var(--accent);
}

@media (prefers-reduced-motion: no-preference) {
  input {
    transition: background 120ms;
  }
}

main {
  gap: 8px 32px;
  padding: 0 8px 24px;
}

section {
  width: min(406px, 100%);
}

.bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 0 16px;
  font-size: 12px;
}

h2 {
  flex: none;
  width: 28px;
  border-radius: 8px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 14px;
  font-weight: 600;
  line-height: 28px;
  text-align: center;
}

iframe {
  display: block;
  width: 100%;
  height: clamp(560px, 100vh - 196px, 860px);
  border: 8px solid var(--bezel);
  border-radius: 32px;
  background: var(--page);
  box-shadow: 0 30px 60px color-mix(in srgb, var(--accent) 15%, transparent);
}
