import type { ReactElement } from 'react';

import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  items: ListRowProps[];
  onClose: () => void;
}

/** A sheet of commands. It calls `onClose` before it runs the chosen one. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {items.map(item => (
          <ListRow
            key={item.title}
            trailing={null}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
