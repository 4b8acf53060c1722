.field {
  border: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
  padding: 0;
  scroll-margin: 16px;
}
.label {
  font-size: 0.8125rem;
  font-weight: 600;
  padding: 0;
}
legend.label {
  margin-bottom: 8px;
}
.error {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 500;
}

.input {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 16px;
  color: inherit;
  font: inherit;
  /* iOS zooms in on a focused input with smaller text. */
  font-size: 1rem;
  min-height: 52px;
  padding: 0 16px;
  width: 100%;
}

.input[aria-invalid] {
  border-color: var(--danger);
}
.option,
.consent,
.row {
  align-items: center;
  display: flex;
  gap: 12px;
  position: relative;
}
.option {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 18px;
  min-height: 52px;
  padding: 12px 14px;
}
.option:has(:checked) {
  background: var(--accent-surface);
  border-color: var(--accent-text);
}
.consent {
  color: var(--text-secondary);
  font-size: 0.875rem;
  min-height: 44px;
}
.option input,
.consent input {
  cursor: pointer;
  height: 100%;
  inset: 0;
  opacity: 0;
  position: absolute;
  width: 100%;
}

.mark {
  border: 2px solid var(--text-secondary);
  border-radius: 50%;
  color: var(--on-accent);
  display: flex;
  flex: none;
  padding: 2px;
}

.mark .icon {
  height: 14px;
  stroke-width: 3;
  visibility: hidden;
  width: 14px;
}
.consent .mark {
  border-radius: 7px;
}
:checked + .mark {
  background: var(--accent);
  border-color: var(--accent);
}
:checked + .mark .icon {
  visibility: visible;
}
:focus-visible + .mark {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.tag {
  border-radius: 999px;
  flex: none;
  font-size: 0.75rem;
  font-weight: 600;
  padding: 4px 10px;
}
.tag.success {
  background: var(--success-surface);
  color: var(--success);
}
.tag.warning {
  background: var(--warning-surface);
  color: var(--warning);
}

.stepper {
  align-items: center;
  display: flex;
}
.stepper .input {
  font-weight: 600;
  min-height: 44px;
  padding: 0;
  text-align: center;
  width: 4rem;
}
.stepper:has(button:not([hidden])) .input {
  appearance: textfield;
  background: none;
  border: 0;
  width: 44px;
}
.stepper .input::-webkit-inner-spin-button {
  display: none;
}

.stepper button {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 50%;
  color: inherit;
  cursor: pointer;
  display: flex;
  padding: 12px;
}

.button,
.link {
  align-items: center;
  cursor: pointer;
  display: flex;
  gap: 8px;
  justify-content: center;
  text-decoration: none;
}
.link {
  color: var(--accent-text);
  font-weight: 600;
  min-height: 44px;
}
summary::-webkit-details-marker,
details[open] > summary {
  display: none;
}

.button {
  background: var(--accent);
  border: 0;
  border-radius: 18px;
  box-shadow: 0 6px 18px var(--accent-glow);
  color: var(--on-accent);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  min-height: 52px;
}

button:active,
.button:active,
.link:active,
.option:active {
  opacity: 0.6;
}
button:disabled {
  box-shadow: none;
  cursor: default;
  opacity: 0.45;
}

.banner {
  align-items: center;
  background: var(--danger-surface);
  border-radius: 16px;
  color: var(--danger);
  display: flex;
  font-size: 0.8125rem;
  font-weight: 600;
  gap: 10px;
  padding: 13px 16px;
}

.banner a {
  color: inherit;
}
