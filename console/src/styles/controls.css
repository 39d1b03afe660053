/* Type, cards, buttons, tags and fields. The colours are variables from the shared palette. */
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  color: var(--ink);
  background: var(--page);
  font:
    600 15px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 22px;
  font-weight: 900;
}
h2 {
  font-size: 20px;
  font-weight: 900;
  line-height: 1.25;
}
strong {
  font-weight: 800;
}
time {
  white-space: nowrap;
}
:focus-visible {
  outline: 2px solid currentColor;
  outline-offset: 2px;
}
.muted,
.error {
  font-size: 14px;
  font-weight: 500;
}
.muted {
  color: var(--muted);
}
.error {
  color: var(--danger);
}

.card {
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 6px 16px var(--shadow);
}
dialog.card {
  width: min(440px, 100vw - 32px);
  margin: auto;
  padding: 20px;
  color: var(--ink);
}
dialog::backdrop {
  background: var(--backdrop);
}

.button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 16px;
  font: inherit;
  font-weight: 800;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.96);
}
.button:active {
  scale: 0.98;
}
.button:disabled {
  color: var(--muted);
  background: var(--disabled);
  cursor: default;
}

.tag {
  padding: 3px 10px;
  border-radius: 99px;
  color: var(--muted);
  background: var(--disabled);
  font-size: 13px;
  font-weight: 800;
}
.notice {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 14px;
  border-radius: 16px;
}

.primary {
  min-height: 52px;
  outline-color: var(--brand);
  color: var(--white);
  background: linear-gradient(135deg, var(--rose), var(--magenta));
}
.tinted {
  color: var(--brand);
  background: var(--tint);
}
.danger {
  color: var(--danger);
  background: var(--dangerSoft);
}
.success {
  color: var(--success);
  background: var(--successSoft);
}
.warning {
  color: var(--warning);
  background: var(--warningSoft);
}
.plain {
  color: var(--brand);
  background: none;
}
.glass {
  color: var(--white);
  background: var(--glass);
}

.field {
  display: grid;
  gap: 6px;
}
label,
.caption {
  font-size: 13px;
  font-weight: 800;
}
input {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  color: inherit;
  background: var(--field);
  font: inherit;
  font-size: 16px;
}
::placeholder {
  color: var(--placeholder);
}
input:focus-visible {
  outline-color: var(--ink);
  outline-offset: -1px;
}
progress {
  margin: 96px auto;
  accent-color: var(--brand);
}
