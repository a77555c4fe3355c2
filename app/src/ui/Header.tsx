import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { SplitRow } from './SplitRow';
import { Row } from './Stack';
import { Text } from './Text';
import { size, space } from './tokens';

export interface HeaderProps {
  title: string;
  subtitle?: string | undefined;
  leading?: ReactNode;
  actions?: ReactNode;
  onBack?: (() => void) | undefined;
}

export function Header({
  title,
  subtitle,
  leading,
  actions,
  onBack,
  isSecondPane,
}: HeaderProps & { isSecondPane?: boolean | undefined }): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      {onBack && <Button label="Back" kind="secondary" icon={ArrowLeft} iconOnly onPress={onBack} />}
      {leading}
      <SplitRow fill trailing={actions ? <Row>{actions}</Row> : null}>
        <Text role="heading" size={onBack || leading || isSecondPane ? 'title' : 'display'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="small" muted numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </SplitRow>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.largeTarget, paddingVertical: space.xs },
});
