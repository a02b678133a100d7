import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

const FADE_IN = FadeIn.duration(120);

export function DialogLayer(props: { isTopmost: boolean; children: ReactNode }): ReactElement {
  return (
    <Animated.View
      aria-hidden={!props.isTopmost}
      entering={FADE_IN}
      style={StyleSheet.absoluteFill}
    >
      {props.children}
    </Animated.View>
  );
}
