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

interface MenuSheetProps extends Omit<SheetProps, 'children'> {
  /** A `false` item is left out. */
  items: (MenuItem | false)[];
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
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
