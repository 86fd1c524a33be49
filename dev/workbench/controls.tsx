import type { ReactNode } from 'react';

interface PanelProps {
  title: string;
  status?: string;
  children: ReactNode;
}

export function Panel({ title, status, children }: PanelProps) {
  return (
    <section className="panel" aria-label={title}>
      <h2>
        {title} <small>{status}</small>
      </h2>
      {children}
    </section>
  );
}

interface ToggleProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Toggle({ label, isChecked, onChange }: ToggleProps) {
  return (
    <label className="control">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <div className="control">
      {label}
      <div className="segments" role="group" aria-label={label}>
        {options.map((option) => (
          <button
            key={option.label}
            aria-pressed={option.value === value}
            onClick={() => onChange(option.value)}
          >
            {option.label}
          </button>
        ))}
      </div>
    </div>
  );
}
