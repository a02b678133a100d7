import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from './Row';

type Props = {
  children: ReactNode;
  /** Gives the children equal widths of at least this size. By default they fit their content. */
  minimumItemWidth?: number;
};

/** Stretches buttons or fields across the row, and wraps those that do not fit. */
export function FillRow({ children, minimumItemWidth }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minimumItemWidth ? minimumItemWidth * fontScale : 'auto';
  return (
    <Row canWrap style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.item, { flexBasis }]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  item: { flexGrow: 1, flexShrink: 1 },
});
