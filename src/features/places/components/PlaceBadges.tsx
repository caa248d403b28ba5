import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { Shimmer } from '../../../shared/components/Shimmer';
import { useWeatherBadge } from '../hooks/useWeatherBadge';
import type { PlaceBadge } from '../utils/placeBadges';

function renderBadge(badge: PlaceBadge): ReactElement {
  return <Badge key={badge.label} {...badge} />;
}

export function BadgeList({ badges }: { badges: PlaceBadge[] }): ReactElement | null {
  return badges.length === 0 ? null : <View style={styles.list}>{badges.map(renderBadge)}</View>;
}

export function WeatherBadgeList({ placeId, badges }: { placeId: string; badges: PlaceBadge[] }): ReactElement {
  const weatherBadge = useWeatherBadge(placeId);
  return (
    <View style={styles.list}>
      {weatherBadge ? <Badge {...weatherBadge} /> : <Shimmer width={108} height={28} />}
      {badges.map(renderBadge)}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
