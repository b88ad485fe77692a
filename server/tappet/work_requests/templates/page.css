/* The values are those of src/theme in the app. */
:root {
  color-scheme: light dark;
  --gradient: #023e8a, #0166a9 70%, #0090c4;
  --background: #f8fafc;
  --surface: #ffffff;
  --control-border: #8793a5;
  --text: #111827;
  --text-secondary: #5b6777;
  --primary: #0077b6;
  --primary-fill: #0077b6;
  --on-fill: #ffffff;
  --blue: #075985;
  --blue-tint: #e0f2fe;
  --green: #047857;
  --green-tint: #d1fae5;
  --red: #b91c1c;
  --red-tint: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --gradient: #04214a, #05608a;
    --background: #0b1220;
    --surface: #151f31;
    --control-border: #667691;
    --text: #f1f5f9;
    --text-secondary: #a3b1c4;
    --primary: #5cc4f2;
    --blue: #93d8fb;
    --blue-tint: #10344f;
    --green: #6ee7b7;
    --green-tint: #0c382e;
    --red: #fca5a5;
    --red-tint: #481a1f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
.column {
  max-width: 560px;
  margin: 0 auto;
  padding: 20px 16px;
}

header {
  border-radius: 0 0 24px 24px;
  background: linear-gradient(135deg, var(--gradient));
  color: var(--on-fill);
}
h1 {
  font-size: 1.75rem;
  letter-spacing: -0.6px;
}
h2 {
  font-size: 1.375rem;
  letter-spacing: -0.4px;
}
svg {
  stroke-linecap: round;
  stroke-linejoin: round;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 12px;
  font-weight: 700;
}
.brand svg {
  width: 26px;
}
.nut {
  fill: var(--on-fill);
  stroke: var(--on-fill);
  stroke-width: 5;
}
.tick {
  fill: none;
  stroke: var(--primary-fill);
  stroke-width: 6.5;
}

form,
.field,
.photo,
.result {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.field {
  gap: 6px;
}
label {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}
input,
textarea {
  width: 100%;
  color: inherit;
  font: inherit;
}
.field > input,
textarea,
.photo {
  min-height: 50px;
  padding: 12px 14px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  background: var(--surface);
}
textarea {
  resize: vertical;
}
::placeholder {
  color: var(--text-secondary);
}
.field > [aria-invalid] {
  border-color: var(--red);
  outline-color: var(--red);
}
.photo {
  gap: 8px;
  padding: 8px;
  border-style: dashed;
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.photo img {
  max-height: 220px;
  border-radius: 8px;
  object-fit: cover;
}
::file-selector-button {
  min-height: 48px;
  margin-right: 12px;
  padding: 0 16px;
  border: 0;
  border-radius: 8px;
  background: var(--blue-tint);
  color: var(--blue);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.error,
.notice {
  color: var(--red);
  font-size: 0.875rem;
}
.notice {
  padding: 12px;
  border-radius: 12px;
  background: var(--red-tint);
}
.hint {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
}

.button {
  padding: 14px 20px;
  border: 0;
  border-radius: 12px;
  background: var(--primary-fill);
  color: var(--on-fill);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.95);
}
.button:active {
  opacity: 0.7;
}
.secondary {
  background: var(--blue-tint);
  color: var(--blue);
}

.result {
  align-items: center;
  padding-top: 48px;
  text-align: center;
}
.result p {
  margin-top: -12px;
  color: var(--text-secondary);
}
.result svg {
  width: 96px;
  border-radius: 50%;
  background: var(--blue-tint);
  fill: none;
  stroke: var(--blue);
  stroke-width: 6;
}
.result .success {
  background: var(--green-tint);
  stroke: var(--green);
}
