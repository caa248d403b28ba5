import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../shared/theme';

const BODY_OPACITY = 0.9;

function Wheel({ x, radius = 12 }: { x: number; radius?: number }): ReactElement {
  const y = 88 - radius;
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={colors.onAccent} stroke={colors.textSecondary} strokeWidth={1.5} />
      <Circle cx={x} cy={y} r={radius * 0.4} fill={colors.textSecondary} />
    </>
  );
}

function TowedCar(): ReactElement {
  return (
    <>
      <Path d="M50 72h14" stroke={colors.textSecondary} strokeWidth={2.5} />
      <Path d="M0 76V54q0-6 6-6h25q4 0 6 4l4 9 9 2q4 1 4 5v8q0 3-3 3H3q-3 0-3-3z" fill={colors.accent} />
      <Path d="M5 52h12v9H5zM20 52h12l4 9H20z" fill={colors.surfaceRaised} />
      <Wheel x={12} radius={8} />
      <Wheel x={42} radius={8} />
    </>
  );
}

/** A motorhome in a 200 by 88 box. With a towed car, both share that length. */
export function RigSideView({ isTowing }: { isTowing: boolean }): ReactElement {
  const rearX = isTowing ? 62 : 0;
  const roofUnitXs = isTowing ? [112] : [32, 112];
  const windowXs = isTowing ? [72, 106] : [14, 58, 102];
  return (
    <G>
      {isTowing && <TowedCar />}
      {roofUnitXs.map((x) => (
        <Rect key={x} x={x} y={0} width={27} height={10} rx={3} fill={colors.outline} />
      ))}
      <Path d={`M${rearX} 63V16q0-9 9-9H180q13 0 16 13l4 26v17z`} fill={colors.text} fillOpacity={BODY_OPACITY} />
      <Path d={`M${rearX} 62H200v8q0 6-6 6H${rearX + 6}q-6 0-6-6z`} fill={colors.outline} />
      <Path d={`M${rearX} 54C${rearX + 40} 44 96 62 142 49`} stroke={colors.accent} strokeWidth={6} fill="none" />
      <Path d={`M${rearX / 2 + 49} 14H137`} stroke={colors.outline} strokeWidth={3} strokeLinecap="round" />
      {windowXs.map((x) => (
        <Rect key={x} x={x} y={21} width={isTowing ? 28 : 33} height={19} rx={4} fill={colors.surfaceRaised} />
      ))}
      <Rect x={142} y={17} width={20} height={47} rx={3} fill={colors.text} stroke={colors.outline} />
      <Rect x={146} y={22} width={12} height={16} rx={2} fill={colors.surfaceRaised} />
      <Path d="M172 18h12q6 0 8 7l4 21-23-3q-5-1-5-6V22q0-4 4-4z" fill={colors.surfaceRaised} />
      <Rect x={193} y={53} width={7} height={5} rx={1.5} fill={colors.warning} />
      <Wheel x={isTowing ? 96 : 48} />
      <Wheel x={167} />
    </G>
  );
}

/** A motorhome in a 50 by 88 box. */
export function RigFrontView(): ReactElement {
  return (
    <G>
      <Rect x={13} y={0} width={24} height={10} rx={3} fill={colors.outline} />
      {[4, 37].map((x) => (
        <Rect
          key={x}
          x={x}
          y={70}
          width={9}
          height={18}
          rx={3}
          fill={colors.onAccent}
          stroke={colors.textSecondary}
          strokeWidth={1.5}
        />
      ))}
      <Path d="M0 63V17q0-10 10-10h30q10 0 10 10v46z" fill={colors.text} fillOpacity={BODY_OPACITY} />
      <Path d="M0 62h50v8q0 6-6 6H6q-6 0-6-6z" fill={colors.outline} />
      <Rect x={4} y={18} width={42} height={28} rx={5} fill={colors.surfaceRaised} />
      <Path d="M5 55h7M38 55h7" stroke={colors.warning} strokeWidth={5} />
      <Path d="M17 53h16M17 57h16" stroke={colors.outline} strokeWidth={1.5} />
    </G>
  );
}

/** The side view on a road, without dimensions. */
export function RigIllustration({ isTowing }: { isTowing: boolean }): ReactElement {
  return (
    <Svg width={260} height={94} viewBox="-30 -1 260 94">
      <Path d="M-28 90h14M-6 90h212M214 90h14" stroke={colors.outline} strokeWidth={2} strokeLinecap="round" />
      <RigSideView isTowing={isTowing} />
    </Svg>
  );
}
