import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from './IconButton';
import { Text } from './Text';

type HeaderAction = { icon: LucideIcon; label: string; onPress: () => void };
type Props = { title: string; subtitle?: string; action?: HeaderAction };

// The native header has a fixed height, and does not shrink a custom title to fit its buttons.
const MAX_FONT_SCALE = 1.15;
const BUTTON_AREA_WIDTH = 140;

function HeaderTitle({ title, subtitle }: Props): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View style={{ maxWidth: width - BUTTON_AREA_WIDTH }}>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

/** Sets the native stack header of the enclosing screen. */
export function ScreenHeader({ title, subtitle, action }: Props): null {
  const navigation = useNavigation();
  // Setting options renders the whole navigator, so a new `onPress` closure must not cause that.
  const { icon, label } = action ?? {};
  const onPress = useLatestCallback(() => action?.onPress());

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: () => <HeaderTitle title={title} subtitle={subtitle} />,
      headerRight:
        icon && label
          ? () => <IconButton icon={icon} label={label} onPress={onPress} />
          : undefined,
    });
  }, [navigation, title, subtitle, icon, label, onPress]);
  return null;
}
