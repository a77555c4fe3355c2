import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SurroundingsContext } from './Screen';
import { themedStyles, useIsTablet } from './theme';
import { size } from './tokens';

const SECOND_PANE = { secondPane: true };

/** A list, with its detail beside it from tablet width. On a phone, open the detail as a screen instead. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <View style={styles.panes}>
      <View style={[styles.pane, isTablet && styles.list]}>{list}</View>
      {isTablet && (
        <View style={styles.pane}>
          <SurroundingsContext value={SECOND_PANE}>{detail}</SurroundingsContext>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: theme.background },
  pane: { flex: 1, minWidth: 0 },
  list: { maxWidth: size.formWidth, borderEndWidth: 1, borderColor: theme.border },
}));
