import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

type Props = { title: string; message: string; actionLabel: string; onRetry: () => void };

/** Replaces the navigator after a failed launch or a render error. */
export function RecoveryScreen({ title, message, actionLabel, onRetry }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen footer={<Button label={actionLabel} onPress={onRetry} />}>
      <View style={{ paddingTop: insets.top }}>
        <EmptyState icon={CircleAlert} title={title} message={message} />
      </View>
    </Screen>
  );
}
