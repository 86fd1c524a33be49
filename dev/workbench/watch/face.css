.watch-screen {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 5px;
  box-sizing: border-box;
  height: 100%;
  padding: 18px 14px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  scrollbar-width: none;
  border-radius: 54px;
  /* The bezel. An outline paints over the content that scrolls under it. */
  outline: 8px solid #000;
  outline-offset: -8px;
  background: #000;
  font-size: 13px;
  line-height: 1.25;
  font-variant-numeric: tabular-nums;
}
.watch-screen:focus-visible {
  box-shadow: 0 0 0 2px var(--accent);
}
.watch-screen > * {
  flex-shrink: 0;
}
.watch-screen h3 {
  margin: 0;
  font-size: 17px;
}

.watch-center {
  display: grid;
  flex-grow: 1;
  place-content: center;
  justify-items: center;
  gap: 3px;
  text-align: center;
}
.watch-screen .watch-title {
  padding: 5px 10px;
  color: var(--accent);
  font-size: 14px;
  text-align: right;
}
.watch-status {
  font-size: 12px;
  text-align: center;
}
.watch-figure-row {
  display: flex;
  justify-content: space-between;
  font-weight: 700;
}
.watch-figure {
  font-size: 46px;
  font-weight: 800;
  line-height: 1;
  white-space: nowrap;
  word-spacing: -8px;
}
.watch-screen .watch-figure small {
  font-size: 17px;
  font-weight: 700;
}

.watch-screen progress {
  width: 76%;
  height: 6px;
  margin: 0 auto;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  appearance: none;
  background: var(--border);
}
.watch-screen ::-webkit-progress-bar {
  background: none;
}
.watch-screen ::-webkit-progress-value {
  background: var(--accent);
}

.watch .watch-screen button,
.watch-row {
  min-height: 40px;
  border: 0;
  border-radius: 20px;
  background: #232326;
  color: #fff;
  font-size: 14px;
  font-weight: 600;
}
.watch .watch-screen .watch-primary {
  background: var(--accent);
  color: #06121f;
  font-size: 16px;
}
.watch .watch-screen .watch-corner {
  position: absolute;
  left: 16px;
  display: grid;
  place-content: center;
  width: 28px;
  min-height: 28px;
  padding: 0;
}
.watch .watch-screen .watch-row {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 10px;
  border-radius: 14px;
  text-align: left;
}
.watch-row small,
.watch-figure-row small {
  display: block;
}
