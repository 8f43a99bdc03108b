.desk {
  display: grid;
  align-items: start;
  gap: 16px;
}
.scanner {
  margin-bottom: 16px;
  padding: 16px 20px;
}
#scan-form {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 6px 8px;
}
#scan-form label {
  grid-column: 1 / -1;
  font-weight: 600;
}
#scan-form > :is(.icon, input) {
  grid-area: 2 / 1;
  font-size: 1.375rem;
}
#scan-form > .icon {
  z-index: 1;
  margin-left: 14px;
  color: var(--primary);
  pointer-events: none;
}
#scan-form :is(input, button) {
  min-height: 56px;
}
#scan-code {
  padding-left: 54px;
  font-family: var(--monospace);
  letter-spacing: 0.06em;
}
.scanner .notice {
  scroll-margin-top: 160px;
  margin-top: 12px;
}
#bag:has(form) + .idle-hint {
  display: none;
}

.receipt-line {
  gap: 12px;
  padding: 16px 20px;
  border-top: 1px solid var(--divider);
}
.receipt-line h3 {
  font-size: 1.125rem;
}
.receipt-line:has([value="accepted"]:checked) {
  --tone: var(--green);
  --tint: var(--green-tint);
}
.receipt-line:has([value="accepted_with_note"]:checked) {
  --tone: var(--amber);
  --tint: var(--amber-tint);
}
.receipt-line:has([value="rejected"]:checked) {
  --tone: var(--red);
  --tint: var(--red-tint);
}
.field-row {
  display: grid;
  grid-template-columns: 150px 1fr;
  gap: 16px;
}
.tubes .pill {
  padding: 6px 10px;
  border-radius: 8px;
  font: 600 0.875rem var(--monospace);
}
.receipt-line:not(:has([value="rejected"]:checked)) .when-rejected,
.receipt-line:has([value="accepted"]:checked) .when-noted,
#receipt:has([value="accepted"]:not(:checked)) .when-all-accepted,
#receipt:not(:has([value="accepted"]:not(:checked))) .when-exception {
  display: none;
}
#receipt .card-footer {
  position: sticky;
  bottom: 0;
  padding-block: 12px;
  border-radius: 0 0 12px 12px;
  background: var(--card);
}
#receipt .primary {
  min-width: 200px;
}
kbd {
  padding: 1px 6px;
  border: 1px solid;
  border-radius: 4px;
  font: inherit;
  font-size: 0.75rem;
}

.incoming h3,
.incoming li {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 20px;
  border-top: 1px solid var(--divider);
}
.incoming h3 {
  padding-block: 8px;
  background: var(--page);
  color: var(--secondary);
  font-size: 0.8125rem;
}
.incoming li {
  font-size: 0.9375rem;
}
.arrival {
  flex: none;
  text-align: right;
}

@media (min-width: 1000px) {
  .desk {
    grid-template-columns: minmax(0, 1fr) minmax(340px, 35%);
  }
}

/* Keeps the result of each scan in view while a long receipt scrolls. */
@media (min-height: 600px) and (min-width: 701px) {
  .scanner {
    position: sticky;
    top: 68px;
    outline: 8px solid var(--page);
    z-index: 1;
  }
  #receipt :is(input, .field-error) {
    scroll-margin: 260px 0 110px;
  }
}
