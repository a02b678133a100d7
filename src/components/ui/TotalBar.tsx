import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FillRow } from './FillRow';
import { Text } from './Text';

type Props = { label: string; amountText: string; children: ReactNode };

/** A footer row with a total and the button that follows from it. */
export function TotalBar({ label, amountText, children }: Props): ReactElement {
  return (
    <FillRow>
      <View accessible role="status" aria-label={`${label} ${amountText}`}>
        <Text variant="caption">{label}</Text>
        <Text variant="title">{amountText}</Text>
      </View>
      {children}
    </FillRow>
  );
}
