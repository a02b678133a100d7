import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import type { ChoiceControlProps } from './choices';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>(props: ChoiceControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {props.choices.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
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
      })}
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
