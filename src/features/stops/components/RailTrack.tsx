import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { StopCategory } from '../../../shared/api/types';
import { colors } from '../../../shared/theme';
import type { FuelGap } from '../../../shared/trip/fuelGaps';
import type { DayEnd } from '../utils/dayEnds';
import type { ListedStop } from '../utils/listedStops';
import { getRailOffset, listDotOffsets, type RailLayout } from '../utils/railLayout';

export const TRACK_HEIGHT = 20;
const CENTER_Y = TRACK_HEIGHT / 2;

interface RailTrackProps extends RailLayout {
  category: StopCategory;
  stops: readonly ListedStop[];
  gaps: readonly FuelGap[];
  dayEnds: readonly DayEnd[];
}

/** The part of the rail that does not change with the selection. */
export const RailTrack = memo(function RailTrack({
  category,
  stops,
  gaps,
  dayEnds,
  ...layout
}: RailTrackProps): ReactElement {
  const buildSegment = (startMile: number, endMile: number): string =>
    `M${getRailOffset(layout, startMile)} ${CENTER_Y}H${getRailOffset(layout, endMile)}`;
  const gapPath = gaps.map(({ startMile, endMile }) => buildSegment(startMile, endMile)).join('');
  const tickPath = dayEnds.map(({ routeMile }) => `M${getRailOffset(layout, routeMile)} 1V${TRACK_HEIGHT}`).join('');
  const addedStops = stops.filter(({ waypoint }) => waypoint);
  const renderDots = (dotStops: readonly ListedStop[], color: string): ReactElement[] =>
    listDotOffsets(layout, dotStops).map((offset) => (
      <Circle key={offset} cx={offset} cy={CENTER_Y} r={5} fill={color} stroke={colors.background} strokeWidth={1} />
    ));
  return (
    <Svg width={layout.width} height={TRACK_HEIGHT}>
      <Path d={buildSegment(0, layout.distanceMi)} stroke={colors.mapRoad} strokeWidth={4} strokeLinecap="round" />
      <Path d={gapPath} stroke={colors.background} strokeWidth={5} />
      <Path d={gapPath} stroke={colors.warning} strokeWidth={4} strokeDasharray="5 4" />
      <Path d={tickPath} stroke={colors.textSecondary} strokeWidth={1.5} />
      {renderDots(stops, colors[category])}
      {renderDots(addedStops, colors.success)}
    </Svg>
  );
});
