import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../shared/theme';
import { useToast } from '../../../shared/toast';
import { endTrip } from '../guidance/guidanceActions';
import type { GuidanceSession } from '../guidance/guidanceStore';
import { useFollowingMap } from '../hooks/useFollowingMap';
import { useMapTheme } from '../hooks/useMapTheme';
import { getDeparture, isAtDestination } from '../machine/progress';
import { listStopsAhead } from '../utils/stopsAhead';
import { ArrivalPrompt } from './ArrivalPrompt';
import { DrivingFrame } from './DrivingFrame';
import { EndTripSheet } from './EndTripSheet';
import { GuidanceControls } from './GuidanceControls';
import { GuidanceHud } from './GuidanceHud';
import { GuidanceMap } from './GuidanceMap';
import { BottomPanel, FloatingPanel } from './MapPanels';
import { TurnCard } from './TurnCard';
import { ToastStrip } from './TurnCardStrips';

export function GuidanceView({ session }: { session: GuidanceSession }): ReactElement {
  const state = session.navigation;
  const theme = useMapTheme(state.fix ?? getDeparture(state.plan.route, state.legIndex));
  const { followProps, recenterMap, measurePanel } = useFollowingMap(theme);
  const toast = useToast();
  const [isEndVisible, setIsEndVisible] = useState(false);

  const requestEnd = (): void => (isAtDestination(state) ? endTrip() : setIsEndVisible(true));
  usePreventRemove(true, requestEnd);

  return (
    <DrivingFrame
      theme={theme}
      shouldStayAwake={state.phase === 'navigating'}
      map={<GuidanceMap session={session} {...followProps} />}
    >
      {state.phase === 'navigating' && (
        <>
          <ScrollView alwaysBounceVertical={false} style={styles.turnCard}>
            <TurnCard state={state} />
          </ScrollView>
          <GuidanceControls
            state={state}
            stopsAhead={listStopsAhead(session)}
            isFollowing={followProps.isFollowing}
            onRecenter={recenterMap}
          />
        </>
      )}
      {state.phase === 'arrived' && toast && (
        <FloatingPanel style={styles.turnCard}>
          <ToastStrip {...toast} />
        </FloatingPanel>
      )}
      <BottomPanel style={styles.panel} onLayout={measurePanel}>
        {state.phase === 'navigating' ? (
          <GuidanceHud tripId={session.tripId} state={state} onEnd={requestEnd} />
        ) : (
          <ArrivalPrompt state={state} onEnd={requestEnd} />
        )}
      </BottomPanel>
      <EndTripSheet
        isVisible={isEndVisible && !isAtDestination(state)}
        plan={state.plan}
        onClose={() => setIsEndVisible(false)}
      />
    </DrivingFrame>
  );
}

const styles = StyleSheet.create({
  turnCard: { flexGrow: 0, marginHorizontal: spacing.md },
  panel: { marginTop: 'auto' },
});
