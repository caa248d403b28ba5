import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { Shimmer } from '../../../shared/components/Shimmer';
import { useIsLargeText } from '../hooks/useFontScale';
import { useWeatherBadge } from '../hooks/useWeatherBadge';
import type { PlaceBadge } from '../utils/placeBadges';

const BADGE_GAP = 6;

export function BadgeList({ badges }: { badges: PlaceBadge[] }): ReactElement | null {
  if (badges.length === 0) {
    return null;
  }
  return (
    <View style={styles.line}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

/** Only the short Free badge shares the weather's line, so the height rarely changes when the weather loads. */
export function WeatherBadgeList({ placeId, badges }: { placeId: string; badges: PlaceBadge[] }): ReactElement {
  const weatherBadge = useWeatherBadge(placeId);
  const inlineBadge = useIsLargeText() ? undefined : badges.find(({ color }) => color === 'success');
  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        {weatherBadge ? <Badge {...weatherBadge} numberOfLines={1} /> : <Shimmer width={108} height={28} />}
        {inlineBadge && <Badge {...inlineBadge} />}
      </View>
      <BadgeList badges={badges.filter((badge) => badge !== inlineBadge)} />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: BADGE_GAP },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: BADGE_GAP },
});
