#live-region {
  display: grid;
  gap: 16px;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(128px, 1fr));
  gap: 12px;
}
.tile {
  display: grid;
  grid-template-columns: auto 1fr;
  align-content: start;
  align-items: center;
  gap: 8px 10px;
  padding: 14px;
  color: inherit;
  text-decoration: none;
}
.tile:is(:hover, [aria-current="true"]) {
  box-shadow: 0 0 0 2px var(--primary);
}
.tile strong {
  font-size: clamp(1.125rem, 2.2vw, 1.75rem);
  white-space: nowrap;
}
.tile-label {
  grid-column: 1 / -1;
  font-size: 0.875rem;
  font-weight: 600;
}
.situation {
  color: var(--tone);
}

@media (min-width: 1000px) {
  table {
    table-layout: fixed;
  }
  .order-column {
    width: 176px;
  }
  .situation-column,
  .rider-column {
    width: 21%;
  }
  .actions-column {
    width: 148px;
  }
}

@media (min-width: 701px) and (max-width: 999px) {
  thead {
    display: none;
  }
  tbody tr {
    display: grid;
    grid-template-columns: 1.2fr 1fr 120px;
    align-items: start;
    gap: 8px 16px;
    padding: 14px 20px;
  }
  tbody tr > td:nth-child(n) {
    padding: 0;
  }
  td:last-child {
    grid-area: 1 / 3 / 3;
    align-self: center;
  }
}
