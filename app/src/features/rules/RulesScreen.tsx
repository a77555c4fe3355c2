import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { EFFECT_OPTIONS } from './clause-options';
import { useRules } from './queries';

export function RulesScreen(): ReactElement {
  const go = useGo();
  const query = useRules();
  const addButton = <Button label="Add a rule" icon={Plus} writes onPress={() => go.to('NewRule')} />;

  return (
    <Screen title="Order rules" addButton={Boolean(query.data?.items.length) && addButton}>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Workflow}
              title="No rules yet"
              detail="A rule is a sentence, such as “When the cart has Wine, check that the customer is 18 or over”."
              action={addButton}
            />
          ) : (
            <RowGroup>
              {items.map(({ id, description, effect, active }) => (
                <ListRow
                  key={id}
                  title={description}
                  leading={<IconTile {...EFFECT_OPTIONS[effect.kind]} />}
                  trailing={active ? undefined : <Badge label="Paused" />}
                  onPress={() => go.to('Rule', { ruleId: id })}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Screen>
  );
}
