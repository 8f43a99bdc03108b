body {
  background: var(--header);
}
main {
  display: grid;
  align-content: center;
  gap: 24px;
  max-width: 480px;
  min-height: 100dvh;
  padding-top: 24px;
}
.standalone-brand {
  display: grid;
  justify-items: center;
  color: var(--on-header);
}
.standalone-brand strong {
  font-size: 1.75rem;
  font-weight: 700;
}
.card {
  padding: 28px;
}
h1 + .secondary {
  margin-top: -12px;
}
.actions {
  flex-wrap: wrap;
  justify-content: center;
  gap: 0;
}
input.code-input {
  min-height: 56px;
  font: 600 1.5rem var(--monospace);
  letter-spacing: 0.4em;
  text-align: center;
}
