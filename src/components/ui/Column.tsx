import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/metrics';

type Props = ViewProps & { gap?: keyof typeof SPACING; isFlexible?: boolean };

/** `isFlexible` fills the space that the siblings leave. */
export function Column({ gap = 'xs', isFlexible, style, ...viewProps }: Props): ReactElement {
  return <View style={[{ gap: SPACING[gap] }, isFlexible && { flex: 1 }, style]} {...viewProps} />;
}
