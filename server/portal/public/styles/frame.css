main,
.top-bar {
  max-width: 1320px;
  margin: 0 auto;
  padding: 0 24px;
}
main {
  padding-bottom: 48px;
}
.top {
  position: sticky;
  top: 0;
  z-index: 2;
  background: var(--header);
}
.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 24px;
  color: var(--on-header);
}
.top-bar :is(a, button) {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 60px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  outline-color: currentColor;
  outline-offset: -6px;
}
.top-bar .brand {
  font-size: 1.25rem;
  font-weight: 700;
}
.top-bar nav {
  display: flex;
}
.top-bar :is(nav a, button) {
  padding: 0 14px;
}
.top-bar :is(nav a, button):hover {
  background: rgb(0 0 0 / 14%);
}
.top-bar [aria-current="page"] {
  box-shadow: inset 0 -4px currentColor;
}
.account {
  display: flex;
  flex: 1 1 160px;
  align-items: center;
  justify-content: end;
  min-width: 0;
  margin-right: -14px;
  font-size: 0.875rem;
}
.account span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 16px;
  padding: 20px 0 16px;
}

.live-status {
  margin-left: 8px;
  color: var(--amber);
  white-space: nowrap;
}
.live-status.when-connected {
  color: var(--green);
}
.live-status::before {
  content: "";
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
  background: currentColor;
}
.banner {
  padding: 12px 24px;
  background: var(--tint);
  color: var(--tone);
  font-weight: 600;
  text-align: center;
}
.banner .icon {
  margin-right: 8px;
}
.banner a {
  color: inherit;
}
.when-unreachable,
.when-signed-out,
:is([data-connection="unreachable"], [data-connection="signed-out"])
  .when-connected {
  display: none;
}
[data-connection="unreachable"] .when-unreachable,
[data-connection="signed-out"] .when-signed-out {
  display: revert;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--tone);
  font-weight: 600;
}
.toast {
  position: fixed;
  inset: auto 24px 24px;
  display: flex;
  justify-content: center;
  pointer-events: none;
}
.toast .notice {
  box-shadow: var(--raised-shadow);
  animation: hide-toast 8s step-end forwards;
}
@keyframes hide-toast {
  to {
    visibility: hidden;
  }
}

dialog {
  width: 520px;
  padding: 0;
  border: 0;
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  box-shadow: var(--raised-shadow);
}
dialog::backdrop {
  background: rgb(6 20 36 / 55%);
}
dialog form {
  padding: 24px;
}
dialog h2 {
  margin-bottom: -8px;
  font-size: 1.25rem;
}
.dialog-notice:empty {
  margin-top: -16px;
}
