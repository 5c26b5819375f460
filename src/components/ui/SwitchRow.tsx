import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { colors } from '../../theme';
import { Row } from './Row';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...row }: Props): ReactNode {
  return (
    <Row
      {...row}
      trailing={
        <Switch
          // A phone's Switch ignores aria-label.
          accessibilityLabel={row.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.faint, true: colors.navy }}
          thumbColor={colors.white}
        />
      }
    />
  );
}
