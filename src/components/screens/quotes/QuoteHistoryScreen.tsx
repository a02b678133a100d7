import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useQuoteHistory } from '../../../state/hooks/useQuotes';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { VirtualList } from '../../ui/VirtualList';
import { QuoteVersionCard } from './QuoteVersionCard';

export function QuoteHistoryScreen({
  navigation,
  route,
}: ScreenProps<'QuoteHistory'>): ReactElement {
  const footer = (
    <Button
      label="Open the estimate"
      onPress={() => navigation.navigate('Estimate', route.params)}
    />
  );
  return (
    <QueryView query={useQuoteHistory(route.params.projectId)}>
      {({ project, savedQuotes }) => (
        <Screen isScrollable={false} footer={footer}>
          <ScreenHeader title="Quotes" subtitle={project.customerName} />
          <VirtualList
            data={savedQuotes}
            keyExtractor={({ quote }) => quote.id}
            renderItem={({ item }) => <QuoteVersionCard {...item} />}
            ListEmptyComponent={
              <EmptyState
                icon={FileText}
                title="No quotes yet"
                message="Create one from the estimate. Every version that you save stays here."
              />
            }
          />
        </Screen>
      )}
    </QueryView>
  );
}
