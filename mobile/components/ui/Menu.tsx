import { useState } from "react";

import type { ColorName } from "@/lib/theme/colors";

import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

type MenuItem = { icon: IconName; label: string; color?: ColorName; onPress: () => void };

/** A header button that opens a sheet of commands. */
export function Menu({ title, items }: { title: string; items: (MenuItem | false)[] }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item: MenuItem) {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={title} color="onHeader" onPress={() => setIsOpen(true)} />
      <Sheet title={title} visible={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {items.map(
            (item) =>
              item && (
                <ListRow
                  key={item.label}
                  title={item.label}
                  titleColor={item.color}
                  leading={<Icon name={item.icon} color={item.color} />}
                  trailing={false}
                  onPress={() => selectItem(item)}
                />
              ),
          )}
        </ListGroup>
      </Sheet>
    </>
  );
}
