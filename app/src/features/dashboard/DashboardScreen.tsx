import type { Overview } from '@grocer/core/dashboard/api';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useMemberStore } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { Section } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { useIsTablet } from '../../ui/theme';
import { ClosedStoreNotice } from '../store-closure/ClosedStoreNotice';
import { BranchFilter } from '../stores/BranchFilter';
import { RidersMap } from '../tracking/RidersMap';
import { AttentionList } from './AttentionList';
import { useOverview } from './queries';
import { RevenueCard } from './RevenueCard';
import { SetupChecklist } from './SetupChecklist';
import { StatusTiles } from './StatusTiles';

export interface OverviewProps {
  overview: Overview;
  branchId: string | undefined;
}

export function DashboardScreen({ branchId }: { branchId?: string }): ReactElement {
  const go = useGo();
  const store = useMemberStore();
  const isTablet = useIsTablet();
  const query = useOverview(branchId);

  return (
    <Screen
      title="Dashboard"
      subtitle={query.data ? `${store.name} · ${dayjs(query.data.date).format('dddd D MMMM')}` : store.name}
      width="page"
      toolbar={
        store.branches.length > 1 && (
          <Row>
            <BranchFilter value={branchId} onChange={(id) => go.setParams({ branchId: id })} />
          </Row>
        )
      }
    >
      <Loaded query={query}>
        {(overview) => (
          <Grid columnCount={isTablet ? 2 : 1} gap="xl">
            <Stack gap="xl">
              {store.closed ? <ClosedStoreNotice /> : <SetupChecklist />}
              <AttentionList overview={overview} branchId={branchId} />
              <StatusTiles overview={overview} branchId={branchId} />
            </Stack>
            <Stack gap="xl">
              <RevenueCard overview={overview} branchId={branchId} />
              <Section title="Riders">
                <RidersMap branchId={branchId} />
              </Section>
            </Stack>
          </Grid>
        )}
      </Loaded>
    </Screen>
  );
}
