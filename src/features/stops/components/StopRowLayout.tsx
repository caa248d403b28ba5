import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Detour, Rig, StopCategory } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { FACT_SEPARATOR } from '../../../shared/format/joinFacts';
import { formatDistance, formatRouteMile } from '../../../shared/format/travel';
import { useFontScale } from '../../../shared/hooks/useFontScale';
import { spacing } from '../../../shared/theme';
import { BadgeList, WeatherBadgeList } from '../../places/components/PlaceBadges';
import { PlaceRow } from '../../places/components/PlaceRow';
import { listFuelBadges, listOvernightBadges, type PlaceBadge } from '../../places/utils/placeBadges';
import { getPlaceType } from '../../places/utils/placeType';
import type { ListedStop } from '../utils/listedStops';
import { DetourLine } from './DetourLine';
import { useRowActionSize } from './RowAction';

// Widths in points, divided by the font scale.
/** With less room than this beside it, the action moves to a line of its own. */
const MIN_WIDTH_BESIDE_ACTION = 120;
/** The screen width from which the detour fits on one line. */
const MIN_SCREEN_WIDTHS = { aboveAction: 330, besideAction: 385 };

interface StopRowLayoutProps {
  stop: ListedStop;
  category: StopCategory;
  rig: Rig;
  /** Undefined while it loads, and null when it failed to. */
  detour: Detour | null | undefined;
  tile: ReactElement;
  /** Shown after the place's own badges. */
  extraBadges?: PlaceBadge[];
  isSelected?: boolean;
  onPress: () => void;
  /** Controls positioned over the row. They are its siblings, since a screen reader cannot reach a nested button. */
  children: ReactNode;
}

export function StopRowLayout({
  stop,
  category,
  rig,
  detour,
  tile,
  extraBadges = [],
  children,
  ...rowProps
}: StopRowLayoutProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const screenWidth = useWindowDimensions().width / fontScale;
  const actionSize = useRowActionSize();
  const { place, side } = stop;
  const isFuel = category === 'fuel';
  const badges = [...(isFuel ? listFuelBadges(place, rig.fuelType) : listOvernightBadges(place)), ...extraBadges];
  const hasBadges = !isFuel || badges.length > 0;
  const lineCount = screenWidth < MIN_SCREEN_WIDTHS[hasBadges ? 'aboveAction' : 'besideAction'] ? 2 : 1;
  const detourLine = (
    <DetourLine stop={stop} category={category} detour={detour} units={rig.units} reservedLineCount={lineCount} />
  );
  const badgeList = isFuel ? <BadgeList badges={badges} /> : <WeatherBadgeList placeId={place.id} badges={badges} />;
  return (
    <View>
      <PlaceRow name={place.name} tile={tile} tileCaption={formatRouteMile(stop.routeMile, rig.units)} {...rowProps}>
        <AppText>
          {!isFuel && `${t(`places.types.${getPlaceType(place)}`)}${FACT_SEPARATOR}`}
          <AppText variant="bodyStrong">{formatDistance(stop.offRouteMi, rig.units, 1)}</AppText> {t('stops.offRoute')}
          {isFuel && FACT_SEPARATOR}
          {isFuel && <AppText variant="bodyStrong">{t(`places.sides.${side}`)}</AppText>}
        </AppText>
        {hasBadges && detourLine}
        <View style={[styles.lastLine, hasBadges && styles.badgeLine]}>
          <View style={[styles.besideAction, { flexBasis: MIN_WIDTH_BESIDE_ACTION * fontScale }]}>
            {hasBadges ? badgeList : detourLine}
          </View>
          <View style={actionSize} />
        </View>
      </PlaceRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  lastLine: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingRight: spacing.sm },
  badgeLine: { alignItems: 'center', paddingTop: 2 },
  besideAction: { flexGrow: 1 },
});
