.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.actions {
  display: flex;
  justify-content: end;
  gap: 8px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-width: var(--target-size);
  min-height: var(--target-size);
  padding: 0 16px;
  border: 1px solid var(--divider);
  border-radius: 8px;
  background: var(--card);
  color: var(--blue);
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button.quiet {
  border-color: transparent;
  background: none;
}
.button:hover {
  background: var(--blue-tint);
}
.button.primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}
.button.danger {
  border-color: transparent;
  background: var(--red);
  color: var(--card);
}
.button:is(.primary, .danger):hover {
  filter: brightness(0.92);
}
.button.button:active {
  filter: brightness(0.85);
}
.button.htmx-request,
form.htmx-request .button {
  cursor: progress;
}

input:not([type="radio"]) {
  width: 100%;
  min-height: var(--target-size);
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  outline-width: 2px;
  outline-offset: -1px;
}
input::placeholder {
  color: var(--secondary);
}
input[aria-invalid] {
  border-color: var(--red);
  outline-color: var(--red);
}
.field {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.field > :is(label, legend) {
  display: block;
  margin-bottom: 4px;
  padding: 0;
  color: var(--secondary);
  font-size: 0.875rem;
}
.field-error {
  display: flex;
  gap: 6px;
  margin-top: 6px;
  color: var(--red);
  font-size: 0.875rem;
  font-weight: 600;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.choices label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--target-size);
  padding: 0 14px 0 12px;
  border: 1px solid var(--divider);
  border-radius: 8px;
  font-size: 0.9375rem;
  cursor: pointer;
  user-select: none;
}
.choices label:hover {
  border-color: var(--outline);
}
.choices label:has(:checked) {
  border-color: currentColor;
  background: var(--tint, var(--blue-tint));
  color: var(--tone, var(--blue));
}
.choices input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--tone, var(--blue));
}

.search {
  display: flex;
  gap: 8px;
  max-width: 100%;
}
.search input[type="search"] {
  width: 300px;
  min-width: 0;
}
