import type { IconComponent } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface ActionSheetProps {
  title: string;
  actions: { label: string; icon: IconComponent; isDestructive?: boolean; onPress(): void }[];
  onClose(): void;
}

/** A menu. It closes when an action is chosen. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            isDestructive={isDestructive}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
