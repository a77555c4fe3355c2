import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { SplitRow } from './SplitRow';
import { Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, type Tone } from './tokens';

interface BannerProps {
  title: string;
  detail?: string | undefined;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
}

export function Banner({
  title,
  detail,
  tone = 'amber',
  icon: Icon = Info,
  action,
}: BannerProps): ReactElement {
  const { ink, tint } = useTheme().tones[tone];
  return (
    <Row role="status" pad="md" gap="md" style={{ backgroundColor: tint, borderRadius: radius.control }}>
      <Icon size={20} color={ink} />
      <SplitRow fill trailing={action}>
        <Text size="small" bold color={ink}>
          {title}
        </Text>
        {detail ? (
          <Text size="small" color={ink}>
            {detail}
          </Text>
        ) : null}
      </SplitRow>
    </Row>
  );
}
