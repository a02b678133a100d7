import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/metrics';

const CARD_INSET = 2 * (SPACING.lg + SPACING.md + 1);

/** The width inside a card. It is predicted for the first render and then measured. */
export function useCardContentWidth(): {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const predictedWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - CARD_INSET;
  const [width, setWidth] = useState(Math.floor(predictedWidth));
  return {
    width,
    // A screen that another one covers reports a width of 0.
    onLayout: ({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width) || width),
  };
}
