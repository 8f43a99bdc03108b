.panel {
  --card: light-dark(#fff, #1a232e);
  --divider: light-dark(#d5dde6, #2c3947);
  --primary: light-dark(#005aa6, #9ccdf8);
  --tint: light-dark(#e3f2fd, #14314b);
  display: grid;
  gap: 12px;
  color: light-dark(#333, #e8edf2);
  font:
    13px/1.35 system-ui,
    sans-serif;
  accent-color: var(--primary);
}

.panel :is(h1, h2, p, ul) {
  margin: 0;
}

.panel h1 {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 10px;
  font-size: 20px;
}

.panel h2 {
  font-size: 14px;
}

.panel small {
  display: block;
  color: light-dark(#555f6b, #a5b1be);
  font-size: 12px;
  font-weight: 400;
}

.panel code {
  font-size: 16px;
  font-weight: 700;
  user-select: all;
}

.panel :is(button, a, select) {
  min-width: 0;
  padding: 8px 10px;
  border: 1px solid var(--divider);
  border-radius: 8px;
  background: var(--card);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.panel select {
  color: inherit;
  font-weight: 400;
  text-overflow: ellipsis;
}

.panel a::after {
  content: " ↗" / "";
}

.panel :is(button, a):hover,
.panel button[aria-pressed="true"] {
  border-color: var(--primary);
}

.panel button[aria-pressed="true"] {
  background: var(--tint);
}

.panel button:disabled {
  border-color: var(--divider);
  opacity: 0.5;
  cursor: not-allowed;
}

.panel button.primary {
  border-color: #0071ce;
  background: #0071ce;
  color: #fff;
}

.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 24px;
  cursor: pointer;
}

.panel p {
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--tint);
  overflow-wrap: anywhere;
}

.panel p[role="alert"] {
  background: light-dark(#fdeaea, #451c1a);
  color: light-dark(#b3261e, #f7a8a3);
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  gap: 12px;
}

.panel-section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px 14px 14px;
  border-radius: 12px;
  background: var(--card);
}

.panel-section + .panel-section {
  margin-top: 12px;
}

.panel-row,
.panel-tiles {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.panel-row {
  grid-template-columns: auto auto;
  text-align: center;
}

.panel-tiles button {
  display: flex;
  flex-direction: column;
  text-align: left;
}

.panel-messages {
  height: 200px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  overflow-wrap: anywhere;
}

.panel-messages li {
  padding: 6px 0;
  border-top: 1px solid var(--divider);
}

.panel-batch {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 0 10px;
  text-align: center;
}

.panel-batch svg {
  grid-row: span 2;
  padding: 8px;
  border-radius: 4px;
  background: #fff;
}
