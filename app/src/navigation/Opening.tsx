import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Query } from '../data/use-query';
import { Loaded } from '../ui/Loaded';
import { Stack } from '../ui/Stack';
import { useTheme } from '../ui/theme';

/** Fills the window until the app knows which screens it has. */
export function Opening({ query }: { query: Query<unknown> }): ReactElement {
  const theme = useTheme();
  return (
    <Stack fill justify="center" style={{ backgroundColor: theme.background }}>
      <Loaded
        query={query}
        skeleton={<ActivityIndicator aria-label="Opening" size="large" color={theme.muted} />}
      />
    </Stack>
  );
}
