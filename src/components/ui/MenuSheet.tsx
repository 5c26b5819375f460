import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from '../../hooks/app/useAction';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem {
  title: string;
  detail?: string;
  icon: LucideIcon;
  onPress: Action;
  isDestructive?: boolean;
}

interface Props {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A sheet of actions. Choosing one closes it. */
export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map(item => (
          <Row
            key={item.title}
            {...item}
            onPress={() => {
              onClose();
              return item.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
