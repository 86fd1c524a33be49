:root {
  --page: #0a0a0b;
  --background: #121212;
  --card: #1e1e1e;
  --border: #333;
  --accent: #4facfe;
  --muted: #a0a0a0;
  color-scheme: dark;
  overflow: hidden;
  background: var(--page);
}

body {
  background: var(--background);
}

/* A phone keeps the layout of a covered screen. Without one, a list loses its scroll position. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A mouse cannot drag a row of chips, so it needs the scroll bars that a phone hides. */
@media (pointer: fine) {
  #root * {
    scrollbar-width: thin !important;
    scrollbar-color: #4a4a4e transparent;
  }
}

.workbench {
  position: fixed;
  inset: 0;
  z-index: 10001;
  padding: 16px;
  overflow-y: auto;
  background: var(--page);
  color: #fff;
  font:
    14px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}
.workbench > header {
  margin-bottom: 16px;
}
.workbench h1 {
  margin: 0;
  font-size: 22px;
}
.workbench-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 12px;
  align-items: start;
}
.workbench-columns > div {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.workbench-handle {
  position: fixed;
  top: 0;
  left: calc(50% - 32px);
  z-index: 10000;
  width: 64px;
  height: 10px;
  padding: 0;
  border: 0;
  border-radius: 0 0 8px 8px;
  background: #4a4a4e;
  cursor: pointer;
}

@media (min-width: 900px) {
  /* The transform makes the body the containing block of the app's fixed-position modals. */
  html body {
    --margin-left: max(40px, 50vw - 680px);
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin: max(24px, 50vh - 422px) 0 0 var(--margin-left);
    overflow: visible;
    transform: translateZ(0);
  }
  body::after {
    content: '';
    position: fixed;
    inset: -12px;
    z-index: 10000;
    border: 12px solid #000;
    border-radius: 40px;
    box-shadow: 0 0 0 2px #3a3a3e;
    pointer-events: none;
  }
  #root {
    overflow: hidden;
  }
  .workbench {
    left: calc(100% + 44px);
    width: min(900px, 100vw - var(--margin-left) - 458px);
    padding: 0;
  }
}
