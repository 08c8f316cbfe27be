import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { CardSurface, Divider } from './surfaces';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <CardSurface>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </CardSurface>
  );
}
