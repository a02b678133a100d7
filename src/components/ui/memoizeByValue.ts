import { memo, type ComponentType, type ReactElement } from 'react';

/**
 * Like `memo`, but compares data props by their JSON, because every reload creates new objects.
 * Function props are compared by identity.
 */
export function memoizeByValue<Props extends object>(
  Component: (props: Props) => ReactElement,
): ComponentType<Props> {
  return memo(Component, (previousProps, nextProps) =>
    (Object.keys({ ...previousProps, ...nextProps }) as (keyof Props)[]).every((name) =>
      typeof nextProps[name] === 'object'
        ? JSON.stringify(previousProps[name]) === JSON.stringify(nextProps[name])
        : previousProps[name] === nextProps[name],
    ),
  );
}
