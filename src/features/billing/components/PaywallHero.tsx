import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { ManeuverIcon } from '../../../shared/components/ManeuverIcon';
import { formatDistance } from '../../../shared/format/travel';
import { colors, radii, spacing } from '../../../shared/theme';
import { useUnits } from '../../../store/rig/rigStore';

const SAMPLE_DISTANCE_MI = 0.3;
const MAP_WIDTH = 480;
const MAP_HEIGHT = 300;
const HIGHWAYS = 'M-10 60C90 90 150 40 210 -10M330 -10C320 90 390 170 490 200M240 300V190C240 150 290 120 338 92';
const STREETS =
  'M0 150L110 132L240 214M60 76L96 300M150 40L176 300M0 232L240 262L480 244M280 130L318 300M398 158L384 300' +
  'M352 40L480 66M420 0L440 182M176 118L262 52L328 48M0 196L82 206';

/** A schematic map with the route and position arrow, fading into the background. */
function SampleMap(): ReactElement {
  return (
    <Svg width={MAP_WIDTH} height={MAP_HEIGHT} style={styles.map}>
      <Defs>
        <LinearGradient id="mapFade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.background} stopOpacity={0.45} />
          <Stop offset="0.7" stopColor={colors.background} stopOpacity={0.3} />
          <Stop offset="0.97" stopColor={colors.background} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <G fill="none" stroke={colors.mapRoad}>
        <Path d={STREETS} strokeWidth={1.5} />
        <Path d={HIGHWAYS} strokeWidth={6} />
      </G>
      <Rect width={MAP_WIDTH} height={MAP_HEIGHT} fill="url(#mapFade)" />
      <Path d="M240 264V210" stroke={colors.accent} strokeWidth={7} />
      <Circle cx={240} cy={268} r={30} fill={colors.accent} fillOpacity={0.2} />
      <Circle cx={240} cy={268} r={20} fill={colors.accent} stroke={colors.text} strokeWidth={3} />
      <Path d="M240 256L249 278L240 273L231 278Z" fill={colors.onAccent} />
    </Svg>
  );
}

export function PaywallHero(): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <View aria-hidden style={styles.hero}>
      <SampleMap />
      <View style={styles.turnCard}>
        <ManeuverIcon kind="slight_right" size={40} color="accent" />
        <View>
          <AppText variant="title" allowFontScaling={false}>
            {formatDistance(SAMPLE_DISTANCE_MI, units)}
          </AppText>
          <AppText allowFontScaling={false}>{t('billing.sampleRoad')}</AppText>
        </View>
        <Icon name="volume-high" color="textSecondary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 68, pointerEvents: 'none' },
  map: { position: 'absolute', bottom: 0 },
  turnCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: colors.onAccent,
    borderColor: colors.divider,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
