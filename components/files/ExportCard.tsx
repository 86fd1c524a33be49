import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconAvatar } from '@/components/ui/IconAvatar';
import { LabelStack } from '@/components/ui/LabelStack';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/src/theme';

interface ExportCardProps {
  icon: IconName;
  title: string;
  tagline: string;
  description: string;
  /** Actions, shown below the description. */
  children: ReactNode;
}

export function ExportCard({ icon, title, tagline, description, children }: ExportCardProps) {
  return (
    <Card>
      <Row>
        <IconAvatar icon={icon} />
        <LabelStack title={title} description={tagline} />
      </Row>
      <Text color={colors.muted}>{description}</Text>
      {children}
    </Card>
  );
}
