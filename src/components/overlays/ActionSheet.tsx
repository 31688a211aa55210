import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export type SheetAction = ComponentProps<typeof ListRow>;

interface Props {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu, or a list of options. It calls `onClose`, then the `onPress` of the chosen action. */
export function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            hasChevron={false}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
