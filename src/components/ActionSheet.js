import { Card } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A menu of `actions`, each `{ label, icon, onPress, description?, isDestructive? }`. Falsy entries are skipped. */
export function ActionSheet({ isVisible, onClose, title, actions }) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <ActionList actions={actions} onClose={onClose} />
    </Sheet>
  );
}

/** The rows of an ActionSheet, for a sheet that also has other content. */
export function ActionList({ actions, onClose }) {
  return (
    <Card>
      {actions.filter(Boolean).map(({ label, description, onPress, ...props }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={description}
          hasChevron={false}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...props}
        />
      ))}
    </Card>
  );
}
