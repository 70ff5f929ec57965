import type { ReactElement } from 'react';
import type { IconDefinition } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconDefinition;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: SheetAction[];
}

export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {actions.map(({ label, description, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          aria-label={label}
          title={label}
          subtitle={description}
          isTitleStrong
          titleColor={isDestructive ? 'error' : 'onSurface'}
          leading={
            <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} />
          }
          trailing={null}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
