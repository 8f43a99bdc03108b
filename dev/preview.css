.desktop-preview,
.preview-sheet {
  color-scheme: light dark;
  background: light-dark(#e4eaf1, #080c11);
}

.desktop-preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 36px;
  padding: 0 20px;
}

.desktop-preview iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid light-dark(#10161d, #2c3947);
  border-radius: 32px;
  box-shadow: 0 12px 40px #10161d55;
}

.preview-side {
  flex: 0 1 660px;
  height: min(864px, 100vh - 32px);
  overflow-y: auto;
}

.phone-preview {
  --bar-height: 36px;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.preview-bar {
  display: flex;
  flex: 0 0 var(--bar-height);
  align-items: center;
  gap: 8px;
  padding-left: 12px;
  background: #10161d;
  color: #c5cfda;
  font:
    12px system-ui,
    sans-serif;
  white-space: nowrap;
}

.preview-bar span {
  overflow: hidden;
  text-overflow: ellipsis;
}

.preview-bar code {
  color: #fff;
  font-size: 15px;
  font-weight: 700;
  user-select: all;
}

.preview-bar button {
  align-self: stretch;
  margin-left: auto;
  padding: 0 14px;
  border: 0;
  background: #2c3947;
  color: #fff;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.preview-sheet {
  position: fixed;
  inset: var(--bar-height) 0 0;
  z-index: 1;
  padding: 16px;
  overflow-y: auto;
}
