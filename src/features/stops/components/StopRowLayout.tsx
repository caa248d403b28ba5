import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { Detour, Rig, StopCategory } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { formatDistance, formatRouteMile } from '../../../shared/format/travel';
import { sizes, spacing } from '../../../shared/theme';
import { BadgeList, WeatherBadgeList } from '../../places/components/PlaceBadges';
import { PlaceRow } from '../../places/components/PlaceRow';
import { PlaceTile } from '../../places/components/PlaceTile';
import { useIsLargeText } from '../../places/hooks/useFontScale';
import { FACT_SEPARATOR } from '../../places/utils/joinFacts';
import { listFuelBadges, listOvernightBadges } from '../../places/utils/placeBadges';
import { getPlaceType } from '../../places/utils/placeType';
import type { ListedStop } from '../utils/listedStops';
import { DetourLine } from './DetourLine';

/** The width that the action takes from the row's last block at normal text size. */
const ACTION_CLEARANCE = 84;

interface StopRowLayoutProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  stop: ListedStop;
  category: StopCategory;
  rig: Rig;
  /** Undefined while it loads, and null when it failed to. */
  detour: Detour | null | undefined;
  isSelected?: boolean;
  onPress: () => void;
  /** Replaces the place's tile. */
  tile?: ReactElement;
  /** Shown at the bottom right. It is a sibling of the row, since a screen reader cannot reach a nested button. */
  action: ReactElement;
}

export function StopRowLayout({
  stop,
  category,
  rig,
  detour,
  tile,
  action,
  ...rowProps
}: StopRowLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { place, side } = stop;
  const isFuel = category === 'fuel';
  const badges = isFuel ? listFuelBadges(place, rig.fuelType) : listOvernightBadges(place);
  const hasBadges = !isFuel || badges.length > 0;
  const detourLine = <DetourLine stop={stop} category={category} detour={detour} units={rig.units} />;
  const badgeList = isFuel ? <BadgeList badges={badges} /> : <WeatherBadgeList placeId={place.id} badges={badges} />;
  const leading = (
    <>
      {tile ?? <PlaceTile place={place} category={category} side={isFuel ? side : undefined} />}
      <AppText variant="label" color="textSecondary" align="center">
        {formatRouteMile(stop.routeMile, rig.units)}
      </AppText>
    </>
  );
  return (
    <View>
      <PlaceRow name={place.name} leading={leading} {...rowProps}>
        <AppText>
          {!isFuel && `${t(`places.types.${getPlaceType(place)}`)}${FACT_SEPARATOR}`}
          <AppText variant="bodyStrong">{formatDistance(stop.offRouteMi, rig.units, 1)}</AppText> {t('stops.offRoute')}
          {isFuel && FACT_SEPARATOR}
          {isFuel && <AppText variant="bodyStrong">{t(`places.sides.${side}`)}</AppText>}
        </AppText>
        {hasBadges && detourLine}
        <View style={[isLargeText ? styles.aboveAction : styles.besideAction, hasBadges && styles.badges]}>
          {hasBadges ? badgeList : detourLine}
        </View>
      </PlaceRow>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  besideAction: { minHeight: sizes.target, marginRight: ACTION_CLEARANCE },
  aboveAction: { marginBottom: sizes.button + spacing.xs },
  badges: { justifyContent: 'center', paddingTop: spacing.xs },
  action: { position: 'absolute', right: spacing.md, bottom: spacing.sm },
});
