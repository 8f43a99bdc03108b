/* The colours and type of LOOK.md. */
:root {
  color-scheme: light dark;
  --header: #0071ce;
  --on-header: #ffffff;
  --primary: #0071ce;
  --on-primary: #ffffff;
  --page: #f5f7fa;
  --card: #ffffff;
  --text: #333333;
  --secondary: #666666;
  --divider: #e3e8ee;
  --outline: #8793a1;
  --blue: #005aa6;
  --blue-tint: #e3f2fd;
  --amber: #8a5200;
  --amber-tint: #fff3dc;
  --purple: #6a35b0;
  --purple-tint: #f1e9fb;
  --green: #1b6e34;
  --green-tint: #e4f5e9;
  --red: #b3261e;
  --red-tint: #fdeaea;
  --grey: #555f6b;
  --grey-tint: #eceff3;
  --shadow: 0 1px 2px rgb(16 36 60 / 6%), 0 2px 10px rgb(16 36 60 / 6%);
  --raised-shadow: 0 12px 40px rgb(6 20 36 / 28%);
  --target-size: 48px;
  --monospace: ui-monospace, Menlo, Consolas, monospace;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #12304d;
    --primary: #7dbcf5;
    --on-primary: #06223b;
    --page: #0f151c;
    --card: #1a232e;
    --text: #e8edf2;
    --secondary: #a5b1be;
    --divider: #2c3947;
    --outline: #6b7a8a;
    --blue: #9ccdf8;
    --blue-tint: #14314b;
    --amber: #f5c26b;
    --amber-tint: #3a2c10;
    --purple: #cdb0f5;
    --purple-tint: #2f2247;
    --green: #86d9a0;
    --green-tint: #15331f;
    --red: #f7a8a3;
    --red-tint: #451c1a;
    --grey: #b6c0cb;
    --grey-tint: #29333f;
  }
}

.blue {
  --tone: var(--blue);
  --tint: var(--blue-tint);
}
.amber {
  --tone: var(--amber);
  --tint: var(--amber-tint);
}
.purple {
  --tone: var(--purple);
  --tint: var(--purple-tint);
}
.green {
  --tone: var(--green);
  --tint: var(--green-tint);
}
.red {
  --tone: var(--red);
  --tint: var(--red-tint);
}
.grey {
  --tone: var(--grey);
  --tint: var(--grey-tint);
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
ul,
dl,
dd {
  margin: 0;
  padding: 0;
}
ul {
  list-style: none;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
}
strong {
  font-weight: 600;
}
a {
  color: var(--blue);
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
.secondary {
  color: var(--secondary);
  font-size: 0.875rem;
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  vertical-align: -0.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
