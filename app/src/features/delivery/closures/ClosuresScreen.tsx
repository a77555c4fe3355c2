import type { ReactElement } from 'react';
import { Screen } from '../../../ui/Screen';
import { Row, Stack } from '../../../ui/Stack';
import { useIsTablet } from '../../../ui/theme';
import { ClosureSection } from './ClosureSection';
import { DateCapacitySection } from './DateCapacitySection';

export function ClosuresScreen(): ReactElement {
  const isTablet = useIsTablet();
  const Layout = isTablet ? Row : Stack;
  return (
    <Screen title="Holidays and busy days" width="page">
      <Layout gap="xl" align="stretch">
        <Stack fill={isTablet}>
          <ClosureSection />
        </Stack>
        <Stack fill={isTablet}>
          <DateCapacitySection />
        </Stack>
      </Layout>
    </Screen>
  );
}
