import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTERED_COLUMN } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Footer } from './Footer';
import { ScrollArea } from './ScrollArea';

type Props = {
  children: ReactNode;
  /** False for content that scrolls itself or fills the screen. It then has no padding. */
  isScrollable?: boolean;
  /** Docked above the content. */
  banner?: ReactNode;
  /** Docked between the content and the footer. */
  keypad?: ReactNode;
  footer?: ReactNode;
};

/** Owns a screen's safe areas, scrolling, keyboard avoidance and centered column. */
export function Screen({
  children,
  isScrollable = true,
  banner,
  keypad,
  footer,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  // A dialog is outside the navigator and has no header.
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  return (
    <KeyboardAvoidingView
      keyboardVerticalOffset={headerHeight}
      behavior="padding"
      style={{
        flex: 1,
        paddingLeft: left,
        paddingRight: right,
        backgroundColor: colors.background,
      }}
    >
      {banner}
      {isScrollable ? (
        <ScrollArea>{children}</ScrollArea>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {keypad}
      <Footer>{footer}</Footer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ content: { ...CENTERED_COLUMN, flex: 1 } });
