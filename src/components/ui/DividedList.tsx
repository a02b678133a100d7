import { Children, type ReactElement, type ReactNode } from 'react';
import { Column } from './Column';
import { Divider } from './Divider';

export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Column>
  );
}
