export function FigureRow({ valuesByLabel }: { valuesByLabel: Record<string, string | number> }) {
  return (
    <div className="watch-figure-row">
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <span key={label}>
          <small>{label}</small> {value}
        </span>
      ))}
    </div>
  );
}
