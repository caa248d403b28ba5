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
    <View style={[styles.line, styles.wrapping]}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

/** The weather's line never wraps, so the height is the same once it loads. Only the short Free badge shares it. */
export function WeatherBadgeList({ placeId, badges }: { placeId: string; badges: PlaceBadge[] }): ReactElement {
  const weatherBadge = useWeatherBadge(placeId);
  const inlineBadge = useIsLargeText() ? undefined : badges.find(({ color }) => color === 'success');
  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <View style={styles.weather}>
          {weatherBadge ? <Badge {...weatherBadge} numberOfLines={1} /> : <Shimmer width={108} height={28} />}
        </View>
        {inlineBadge && <Badge {...inlineBadge} />}
      </View>
      <BadgeList badges={badges.filter((badge) => badge !== inlineBadge)} />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: BADGE_GAP },
  line: { flexDirection: 'row', gap: BADGE_GAP },
  wrapping: { flexWrap: 'wrap' },
  weather: { flexShrink: 1 },
});
