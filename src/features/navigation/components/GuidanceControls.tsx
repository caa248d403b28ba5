import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { Pill } from '../../../shared/components/Pill';
import { sizes, spacing } from '../../../shared/theme';
import { usePreferencesStore } from '../../../store/preferences';
import { findMarkReachedAction, getVoiceAction } from '../guidance/guidanceActions';
import { findAvoidRoadAction } from '../guidance/roadActions';
import { isParked } from '../machine/fixes';
import type { NavigatingState } from '../machine/types';
import type { StopAhead } from '../utils/stopsAhead';
import { NextStopsRail } from './NextStopsRail';
import { RecenterButton } from './RecenterButton';

const MIN_HEIGHT_FOR_COLUMNS = 370;
const MIN_HEIGHT_FOR_RAIL = 200;

interface GuidanceControlsProps {
  state: NavigatingState;
  stopsAhead: StopAhead[];
  isFollowing: boolean;
  onRecenter: () => void;
}

/** The controls between the turn card and the HUD. In a low space they form rows that leave the vehicle uncovered. */
export function GuidanceControls({ state, stopsAhead, isFollowing, onRecenter }: GuidanceControlsProps): ReactElement {
  const { t } = useTranslation();
  const [height, setHeight] = useState(Infinity);
  const isCompact = height < MIN_HEIGHT_FOR_COLUMNS;
  const voice = getVoiceAction(usePreferencesStore((preferences) => preferences.isVoiceEnabled));
  const avoidAction = findAvoidRoadAction(state);
  const markReachedAction = state.fix !== null && isParked(state.fix) ? findMarkReachedAction(state) : null;
  return (
    <View style={styles.area} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {height >= MIN_HEIGHT_FOR_RAIL && <NextStopsRail stopsAhead={stopsAhead} isHorizontal={isCompact} />}
      <View style={styles.bottomRow}>
        <View style={styles.pills}>
          {markReachedAction && <Pill {...markReachedAction} color="accent" />}
          {avoidAction && (
            <Pill
              {...avoidAction}
              label={isCompact ? t('navigation.avoid.shortAction') : avoidAction.label}
              accessibilityLabel={avoidAction.label}
            />
          )}
        </View>
        <View style={[styles.buttons, isCompact && styles.buttonRow]}>
          <IconButton
            icon={voice.icon}
            accessibilityLabel={voice.label}
            fill="overlay"
            size={sizes.button}
            onPress={voice.onPress}
          />
          <RecenterButton isFollowing={isFollowing} onPress={onRecenter} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 96, marginHorizontal: spacing.md, paddingTop: spacing.sm, pointerEvents: 'box-none' },
  // The bottom offset clears the map's logo and credit.
  bottomRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.xl,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  pills: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.sm },
  buttons: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row' },
});
