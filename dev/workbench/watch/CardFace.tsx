import { cueKindIcons } from '@/components/cue/cueKindIcons';
import { Icon } from '@/components/ui/Icon';
import type { DeliveryText } from '@/src/plan/delivery/deliveryTemplate';
import { cueKindColors } from '@/src/theme';

interface CardFaceProps {
  delivery: DeliveryText;
  waitingCount: number;
  onDismiss: () => void;
}

export function CardFace({ delivery, waitingCount, onDismiss }: CardFaceProps) {
  const { kind, title, action, detail, checklist, note, facts } = delivery;
  const color = cueKindColors[kind];
  const lines = [detail, ...checklist.map((item) => `○ ${item}`), note].filter(Boolean);
  return (
    <>
      <article className="watch-center" aria-label="Cue card">
        <Icon name={cueKindIcons[kind]} size={32} color={color} />
        <h3>{title}</h3>
        <strong style={{ color }}>{action}</strong>
        {lines.map((line, index) => (
          <span key={index}>{line}</span>
        ))}
        {facts.map((fact) => (
          <small key={fact}>{fact}</small>
        ))}
      </article>
      <button className="watch-primary" style={{ background: color }} onClick={onDismiss}>
        {waitingCount > 0 ? `Next (${waitingCount} more)` : 'Got it'}
      </button>
    </>
  );
}
