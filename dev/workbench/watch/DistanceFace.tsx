import { Icon, type IconName } from '@/components/ui/Icon';

interface DistanceFaceProps {
  icon: IconName;
  color: string;
  caption: string;
  distance: { value: string; unit: string };
  title: string;
}

export function DistanceFace({ icon, color, caption, distance, title }: DistanceFaceProps) {
  return (
    <div className="watch-center">
      <strong style={{ color }}>
        <Icon name={icon} size={14} color={color} /> {caption}
      </strong>
      <div className="watch-figure">
        {distance.value} <small>{distance.unit}</small>
      </div>
      <h3>{title}</h3>
    </div>
  );
}
