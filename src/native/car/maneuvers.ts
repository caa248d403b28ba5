import {
  KeepType,
  ManeuverType,
  OffRampType,
  OnRampType,
  TrafficSide,
  TurnType,
  type AutoManeuver,
  type RoutingManeuver,
} from '@iternio/react-native-auto-play';
import { MANEUVER_ICONS } from '../../shared/components/ManeuverIcon';
import type { CarBanner, CarManeuver } from '../../shared/services/car';
import { colors, palettes } from '../../shared/theme';
import { toGlyph, toTravelEstimates } from './templateValues';

/** Dark in both modes, so that one white symbol suits both. */
const CARD_COLOR = { lightColor: palettes.day.accent, darkColor: palettes.night.surfaceRaised };

/** An instrument cluster draws its own arrow from these. */
const MANEUVER_TYPES = {
  depart: { maneuverType: ManeuverType.Depart },
  arrive: { maneuverType: ManeuverType.Arrive },
  straight: { maneuverType: ManeuverType.Straight },
  slight_left: { maneuverType: ManeuverType.Turn, turnType: TurnType.SlightLeft },
  slight_right: { maneuverType: ManeuverType.Turn, turnType: TurnType.SlightRight },
  left: { maneuverType: ManeuverType.Turn, turnType: TurnType.NormalLeft },
  right: { maneuverType: ManeuverType.Turn, turnType: TurnType.NormalRight },
  sharp_left: { maneuverType: ManeuverType.Turn, turnType: TurnType.SharpLeft },
  sharp_right: { maneuverType: ManeuverType.Turn, turnType: TurnType.SharpRight },
  u_turn_left: { maneuverType: ManeuverType.Turn, turnType: TurnType.UTurnLeft },
  u_turn_right: { maneuverType: ManeuverType.Turn, turnType: TurnType.UTurnRight },
  ramp_left: { maneuverType: ManeuverType.OnRamp, onRampType: OnRampType.SlightLeft },
  ramp_right: { maneuverType: ManeuverType.OnRamp, onRampType: OnRampType.SlightRight },
  exit_left: { maneuverType: ManeuverType.OffRamp, offRampType: OffRampType.SlightLeft },
  exit_right: { maneuverType: ManeuverType.OffRamp, offRampType: OffRampType.SlightRight },
  keep_left: { maneuverType: ManeuverType.Keep, keepType: KeepType.Left },
  keep_right: { maneuverType: ManeuverType.Keep, keepType: KeepType.Right },
  merge: { maneuverType: ManeuverType.Keep, keepType: KeepType.FollowRoad },
  roundabout: { maneuverType: ManeuverType.Roundabout },
  roundabout_exit: { maneuverType: ManeuverType.Turn, turnType: TurnType.SlightRight },
  ferry: { maneuverType: ManeuverType.EnterFerry },
} as const;

function toRoutingManeuver({ id, kind, text, exitLabel, estimate }: CarManeuver): RoutingManeuver {
  return {
    ...MANEUVER_TYPES[kind],
    type: 'routing',
    id,
    trafficSide: TrafficSide.Right,
    travelEstimates: toTravelEstimates(estimate),
    highwayExitLabel: exitLabel ?? undefined,
    attributedInstructionVariants: [{ text }],
    symbolImage: toGlyph(MANEUVER_ICONS[kind], colors.text),
    cardBackgroundColor: CARD_COLOR,
  };
}

export function toAutoManeuver(banner: CarBanner): AutoManeuver {
  if (banner.kind === 'message') {
    const { icon, title, detail } = banner;
    const image = toGlyph(icon, colors.text);
    return { type: 'message', title, text: detail ?? undefined, image, cardBackgroundColor: CARD_COLOR };
  }
  const next = toRoutingManeuver(banner.next);
  const maneuvers: [RoutingManeuver] | [RoutingManeuver, RoutingManeuver] =
    banner.following === null ? [next] : [next, toRoutingManeuver(banner.following)];
  return maneuvers;
}
