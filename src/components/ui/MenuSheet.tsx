import { colors } from '../../theme';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  label: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends SheetProps {
  /** A `false` item is left out. */
  items: (MenuItem | false)[];
}

/** Its children are shown above the items. */
export function MenuSheet({ items, children, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <Column>
        {items
          .filter((item) => item !== false)
          .map((item) => (
            <ListRow
              key={item.label}
              title={item.label}
              subtitle={item.subtitle}
              icon={item.icon}
              color={item.isDestructive ? colors.error : undefined}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                item.onPress();
              }}
            />
          ))}
      </Column>
    </Sheet>
  );
}
