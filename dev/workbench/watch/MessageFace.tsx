import { Icon, type IconName } from '@/components/ui/Icon';
import { colors } from '@/src/theme';

interface MessageFaceProps {
  icon: IconName;
  title: string;
  message: string;
  color?: string;
}

export function MessageFace({ icon, title, message, color = colors.accent }: MessageFaceProps) {
  return (
    <div className="watch-center">
      <Icon name={icon} size={32} color={color} />
      <h3>{title}</h3>
      <small>{message}</small>
    </div>
  );
}
