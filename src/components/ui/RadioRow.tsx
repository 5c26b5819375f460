import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { colors } from '../../theme';
import { Row } from './Row';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  detail: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({
  title,
  detail,
  isSelected,
  onPress,
}: Props): ReactNode {
  const Mark = isSelected ? CircleCheck : Circle;
  return (
    <Tappable
      role="radio"
      aria-label={title}
      accessibilityHint={detail}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Row
        title={title}
        detail={detail}
        leading={
          <Mark size={22} color={isSelected ? colors.navy : colors.meta} />
        }
      />
    </Tappable>
  );
}
