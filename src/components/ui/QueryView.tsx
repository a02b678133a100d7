import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { Query } from '../../state/hooks/useDatabaseQuery';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Progress } from './Progress';
import { Screen } from './Screen';

type Props<Data> = { query: Query<Data | null>; children: (data: Data) => ReactElement };

/** Renders a screen's loading, failed and not-found states, and otherwise `children`. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactElement {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  if (query.data === undefined && !query.hasFailed) return <Progress />;
  return (
    <Screen>
      {query.hasFailed ? (
        <EmptyState
          icon={CircleAlert}
          title="This could not be loaded"
          message="Your saved work is unchanged."
        >
          <Button label="Try again" onPress={query.reloadData} />
        </EmptyState>
      ) : (
        <EmptyState icon={CircleAlert} title="This was deleted" message="Go back to continue." />
      )}
    </Screen>
  );
}
