import type { ReactElement } from 'react';
import type { ManeuverKind } from '../api/types';
import type { ColorToken } from '../theme';
import { Icon, type IconName } from './Icon';

export const MANEUVER_ICONS: Record<ManeuverKind, IconName> = {
  depart: 'navigation',
  arrive: 'map-marker-check',
  straight: 'arrow-up-thick',
  slight_left: 'arrow-top-left-thick',
  slight_right: 'arrow-top-right-thick',
  left: 'arrow-left-top-bold',
  right: 'arrow-right-top-bold',
  sharp_left: 'arrow-bottom-left-thick',
  sharp_right: 'arrow-bottom-right-thick',
  u_turn_left: 'arrow-u-down-left-bold',
  u_turn_right: 'arrow-u-down-right-bold',
  ramp_left: 'arrow-top-left-thick',
  ramp_right: 'arrow-top-right-thick',
  exit_left: 'arrow-top-left-thick',
  exit_right: 'arrow-top-right-thick',
  keep_left: 'arrow-top-left-thick',
  keep_right: 'arrow-top-right-thick',
  merge: 'call-merge',
  roundabout: 'restore',
  roundabout_exit: 'arrow-top-right-thick',
  ferry: 'ferry',
};

interface ManeuverIconProps {
  kind: ManeuverKind;
  size?: number;
  color?: ColorToken;
}

export function ManeuverIcon({ kind, size, color }: ManeuverIconProps): ReactElement {
  return <Icon name={MANEUVER_ICONS[kind]} size={size} color={color} />;
}
