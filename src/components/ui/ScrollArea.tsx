import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CENTERED_COLUMN, SPACING } from '../theme/metrics';

/** Keeps `view` visible, also when a keyboard shrinks the area. Null stops that. */
type RevealView = (view: View | null) => void;

const RevealContext = createContext<RevealView>(() => undefined);

export function useRevealView(): RevealView {
  return useContext(RevealContext);
}

export function ScrollArea({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealedViewRef = useRef<View | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealView = useCallback<RevealView>((view) => {
    revealedViewRef.current = view;
    if (!view || !contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      if (viewport.height === 0) return;
      const minimumOffset = top + height + SPACING.md - viewport.height;
      const offset = Math.min(Math.max(viewport.offset, minimumOffset), top - SPACING.md);
      if (offset !== viewport.offset)
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onScrollBeginDrag={() => revealView(null)}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealView(revealedViewRef.current);
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CENTERED_COLUMN,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
