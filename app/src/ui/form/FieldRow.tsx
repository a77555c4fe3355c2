import { Children, type ReactElement, type ReactNode } from 'react';
import { Row, Stack } from '../Stack';

/** Fields side by side, at equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (field) => field && <Stack fill>{field}</Stack>)}
    </Row>
  );
}
