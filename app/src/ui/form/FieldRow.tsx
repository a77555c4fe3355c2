import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row, Stack } from '../Stack';

/** At a font scale of 1. */
const MIN_FIELD_WIDTH = 112;

/** Fields side by side at equal widths, or one below another if large text leaves them too narrow. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const cellStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale,
  };
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (field) => field && <Stack style={cellStyle}>{field}</Stack>)}
    </Row>
  );
}
