import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { BadgeKey } from '../../../domain/logbook/badges';
import { artColors, colors } from '../../theme';
import { EMBLEMS, SHIELD } from './emblems';

const EARNED = {
  rim: colors.orange,
  sky: colors.navyLight,
  far: artColors.gear,
  near: artColors.farRidge,
  snow: colors.white,
  sun: colors.orange,
};
const LOCKED = {
  rim: colors.fieldBorder,
  sky: colors.fill,
  far: colors.fieldBorder,
  near: colors.mist,
  snow: colors.mist,
  sun: colors.faint,
};

interface Props {
  badge: BadgeKey;
  size: number;
  isLocked?: boolean;
}

export function Emblem({ badge, size, isLocked }: Props): ReactNode {
  const inks = isLocked ? LOCKED : EARNED;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path d={SHIELD} fill={inks.sky} />
      {EMBLEMS[badge].map(({ path, ink, line }) => (
        <Path
          key={path}
          d={path}
          fill={line ? 'none' : inks[ink]}
          stroke={line ? inks[ink] : 'none'}
          strokeWidth={line}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Path
        d={SHIELD}
        fill="none"
        stroke={inks.rim}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
