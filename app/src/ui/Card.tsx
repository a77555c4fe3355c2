import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SplitRow } from './SplitRow';
import { Stack, type StackProps } from './Stack';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, size } from './tokens';
import { useDeferredItems } from './use-deferred-items';

export function Card({ style, ...props }: StackProps): ReactElement {
  return <Stack pad="lg" {...props} style={[useStyles().card, style]} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rowsPerScreen = Math.ceil(useWindowDimensions().height / size.largeTarget);
  const rows = useDeferredItems(Children.toArray(children).filter(isValidElement), rowsPerScreen);
  return (
    <Card pad="none" gap="none">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm" role="region" aria-label={title}>
      <SplitRow trailing={action}>
        <Text bold role="heading" aria-level={2}>
          {title}
        </Text>
      </SplitRow>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  divider: { height: 1, backgroundColor: theme.border },
}));
