import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from './Text';

type Props = { title: string; subtitle?: string; action?: ReactNode };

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
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: () => <HeaderTitle title={title} subtitle={subtitle} />,
      headerRight: action ? () => action : undefined,
    });
  }, [navigation, title, subtitle, action]);
  return null;
}
