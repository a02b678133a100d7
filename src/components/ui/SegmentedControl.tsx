import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import type { ChoiceControlProps } from './choices';
import { memoizePressable } from './memoizePressable';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentProps = { label: string; isSelected: boolean; onPress: () => void };

const Segment = memoizePressable(function Segment({
  label,
  isSelected,
  onPress,
}: SegmentProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.segment,
        { borderColor: colors.track },
        isSelected && { backgroundColor: colors.raised },
      ]}
    >
      <Text variant="captionStrong" color={isSelected ? 'primary' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
});

export function SegmentedControl<Value>(props: ChoiceControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {props.choices.map(({ value, label }) => (
        <Segment
          key={String(value)}
          label={label}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    minWidth: 48,
    alignItems: 'center',
    paddingHorizontal: 1,
    paddingVertical: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.control,
  },
});
