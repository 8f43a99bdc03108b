.card {
  border-radius: 12px;
  background: var(--card);
  box-shadow: var(--shadow);
}
.card-header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 20px;
}
.card-header > div {
  flex: 1;
}
.card-footer {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 20px;
  border-top: 1px solid var(--divider);
}
.card-footer > :first-child {
  margin-right: auto;
}

.pills {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
}
.pill {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 2px 8px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
}
.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  border-radius: 50%;
  background: var(--tint);
  color: var(--tone);
}
.phone,
.plate {
  display: inline-block;
  font-size: 0.875rem;
}
.phone {
  position: relative;
  margin-right: 4px;
  white-space: nowrap;
  text-underline-offset: 3px;
}
/* Enlarges the touch target without making the row taller. */
@media (pointer: coarse) {
  .phone::after {
    content: "";
    position: absolute;
    inset: -14px 0;
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 48px 24px;
  text-align: center;
}
.empty-state .badge {
  margin-bottom: 8px;
  font-size: 1.5rem;
}
.empty-title {
  font-size: 1.125rem;
  font-weight: 600;
}

.facts {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 8px 20px;
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--page);
}
.facts dt {
  color: var(--secondary);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  padding: 0 4px;
}
.tabs a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 56px;
  padding: 0 16px;
  color: var(--secondary);
  font-weight: 600;
  text-decoration: none;
  outline-offset: -4px;
}
.tabs a:is(:hover, [aria-current="true"]) {
  color: var(--blue);
}
.tabs [aria-current="true"] {
  box-shadow: inset 0 -3px var(--primary);
}
:is(.tabs, .card-header) + .empty-state {
  border-top: 1px solid var(--divider);
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
}
tr {
  border-top: 1px solid var(--divider);
}
th {
  padding: 8px 10px;
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 600;
  text-align: left;
  white-space: nowrap;
}
td {
  padding: 12px 10px;
}
tr > :first-child {
  padding-left: 20px;
}
tr > :last-child {
  padding-right: 20px;
}
.rider-column {
  width: 34%;
}
.vehicle-column {
  min-width: 140px;
}
.verification-column {
  width: 30%;
}

@media (max-width: 700px) {
  thead {
    display: none;
  }
  tbody tr {
    display: grid;
    gap: 8px;
    padding: 12px 20px;
  }
  tbody tr > td:nth-child(n) {
    padding: 0;
  }
}
