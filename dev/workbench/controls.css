.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.panel h2 {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: 8px;
  margin: 0;
  font-size: 16px;
}
.workbench p,
.workbench small {
  margin: 0;
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}
.workbench > header button {
  margin-top: 8px;
}
.control {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  min-height: 32px;
}

.workbench button,
.workbench ::file-selector-button {
  min-height: 32px;
  padding: 0 12px;
  border: 1px solid #4facfe59;
  border-radius: 8px;
  background: #4facfe1f;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.workbench button:disabled {
  opacity: 0.4;
  cursor: default;
}
.workbench input {
  accent-color: var(--accent);
  font: inherit;
}
.workbench input[type='number'] {
  width: 72px;
  padding: 6px 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--background);
}

.workbench [role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  cursor: pointer;
  background: radial-gradient(circle at 12px 50%, #fff 9px, transparent 10px) #4a4a4e;
}
.workbench [role='switch']:checked {
  background: radial-gradient(circle at 28px 50%, #fff 9px, transparent 10px) var(--accent);
}

.segments {
  display: flex;
  flex-wrap: wrap;
  padding: 2px;
  border-radius: 10px;
  background: var(--background);
}
.workbench .segments button {
  padding: 0 10px;
  font-size: 13px;
}
.workbench .segments [aria-pressed='false'] {
  border-color: transparent;
  background: none;
  color: var(--muted);
}
