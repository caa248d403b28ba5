import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../../shared/api/connection';
import { Button } from '../../../shared/components/Button';
import { roundManeuverDistance } from '../../../shared/format/travel';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { spacing } from '../../../shared/theme';
import { useToast } from '../../../shared/toast';
import { useUnits } from '../../../store/rig/rigStore';
import { findAllowRoadAction } from '../guidance/roadActions';
import { useIsFixStale } from '../hooks/useIsFixStale';
import type { NavigatingState } from '../machine/types';
import { describeBanner, formatExitLabel } from '../utils/describeGuidance';
import { describeNotice } from '../utils/describeNotice';
import { LocationDeniedBanner } from './LocationDeniedBanner';
import { ManeuverRow } from './ManeuverRow';
import { FloatingPanel } from './MapPanels';
import { MessageRow } from './MessageRow';
import { FollowingStrip, NoticeStrip, ToastStrip } from './TurnCardStrips';

export function TurnCard({ state }: { state: NavigatingState }): ReactElement {
  const units = useUnits();
  const isOffline = useIsOffline();
  const toast = useToast();
  const isFixStale = useIsFixStale(state.fix);
  if (useLocationPermission().permission === 'denied') {
    return <LocationDeniedBanner purpose="navigation" />;
  }
  const banner = describeBanner(state);
  if (banner.kind === 'message') {
    const allowAction = findAllowRoadAction(state);
    return (
      <FloatingPanel>
        <MessageRow {...banner} />
        {allowAction ? (
          <Button {...allowAction} variant="outlined" style={styles.action} />
        ) : (
          toast && <ToastStrip {...toast} />
        )}
      </FloatingPanel>
    );
  }
  const { maneuver, following, distanceMi, title } = banner;
  const notice = describeNotice(state, { units, isOffline, isFixStale });
  return (
    <FloatingPanel>
      <ManeuverRow
        kind={maneuver.kind}
        distance={roundManeuverDistance(distanceMi, units)}
        title={title}
        exitLabel={formatExitLabel(maneuver)}
      />
      {notice && <NoticeStrip {...notice} />}
      {toast && <ToastStrip {...toast} />}
      {!notice && !toast && following && <FollowingStrip kind={following.kind} />}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({ action: { margin: spacing.md, marginTop: 0 } });
