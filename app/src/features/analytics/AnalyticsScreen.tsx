import type { Report } from '@grocer/core/analytics/api';
import type { DateRange } from '@grocer/core/date-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { EmptyState } from '../../ui/EmptyState';
import { DateRangePicker } from '../../ui/form/DateRangePicker';
import { Grid } from '../../ui/Grid';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { useIsTablet } from '../../ui/theme';
import { BranchFilter } from '../stores/BranchFilter';
import { BusyHours } from './BusyHours';
import { CustomerBreakdown } from './CustomerBreakdown';
import { MetricTiles } from './MetricTiles';
import { getDefaultRange, listPresets } from './presets';
import { useReport } from './queries';
import { RiderBreakdown } from './RiderBreakdown';
import { SalesChart } from './SalesChart';
import { StatusBreakdown } from './StatusBreakdown';
import { TopProducts } from './TopProducts';

export interface AnalyticsParams extends Partial<DateRange> {
  branchId?: string;
}

export function AnalyticsScreen({ from, to, branchId }: AnalyticsParams): ReactElement {
  const go = useGo();
  const today = useFormat().today();
  const range = from && to ? { from, to } : getDefaultRange(today);
  const query = useReport({ ...range, branchId });

  return (
    <Screen
      title="Analytics"
      width="page"
      actions={<BranchFilter value={branchId} onChange={(id) => go.setParams({ branchId: id })} />}
      toolbar={
        <DateRangePicker presets={listPresets(today)} value={range} max={today} onChange={go.setParams} />
      }
    >
      <Loaded query={query}>
        {(report) => (
          <>
            <MetricTiles report={report} />
            <ReportDetails report={report} branchId={branchId} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function ReportDetails({ report, branchId }: { report: Report; branchId: string | undefined }): ReactElement {
  const isTablet = useIsTablet();
  if (report.current.deliveredCount === 0 && report.busyHours.length === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="No orders on these dates"
        detail="Choose other dates, or come back after your next order."
      />
    );
  }
  return (
    <>
      {report.salesByDay.length > 1 && <SalesChart report={report} />}
      <Grid columnCount={isTablet ? 2 : 1} gap="xl">
        <Stack gap="xl">
          <TopProducts products={report.topProducts} branchId={branchId} />
          <RiderBreakdown riders={report.riders} />
        </Stack>
        <Stack gap="xl">
          <CustomerBreakdown totals={report.current} />
          <BusyHours hours={report.busyHours} />
          <StatusBreakdown counts={report.ordersByStatus} />
        </Stack>
      </Grid>
    </>
  );
}
