.alert-log {
  display: grid;
  gap: 4px;
  max-height: 260px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  font-size: 13px;
}
.alert-log li {
  padding: 2px 12px;
  color: var(--muted);
  overflow-wrap: anywhere;
}
.alert-log [data-channel='notification'] {
  padding-block: 8px;
  border-radius: 12px;
  background: #2a2a2c;
  color: inherit;
}
.alert-log strong {
  display: block;
}
.alert-log time {
  float: right;
  margin-left: 8px;
  color: var(--muted);
  font-variant-numeric: tabular-nums;
}
