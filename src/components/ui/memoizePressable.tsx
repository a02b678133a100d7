import { memo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Like `memo`, except that a new `onPress` closure causes no render. */
export function memoizePressable<Props extends { onPress: () => void }>(
  Component: (props: Props) => ReactElement,
): (props: Props) => ReactElement {
  const MemoizedComponent = memo(Component);
  return function StablePressable(props) {
    const onPress = useLatestCallback(props.onPress);
    return <MemoizedComponent {...props} onPress={onPress} />;
  };
}
