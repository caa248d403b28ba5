import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../../shared/api/connection';
import { Button } from '../../../shared/components/Button';
import { roundManeuverDistance } from '../../../shared/format/travel';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { spacing } from '../../../shared/theme';
import { useUnits } from '../../../store/rig/rigStore';
import { findAllowRoadAction } from '../guidance/roadActions';
import { useIsFixStale } from '../hooks/useIsFixStale';
import type { NavigatingState } from '../machine/types';
import { describeBanner, describeNotice, formatExitLabel } from '../utils/describeGuidance';
import { LocationDeniedBanner } from './LocationDeniedBanner';
import { ManeuverRow } from './ManeuverRow';
import { FloatingPanel } from './MapPanels';
import { MessageRow } from './MessageRow';
import { FollowingStrip, NoticeStrip } from './TurnCardStrips';

export function TurnCard({ state }: { state: NavigatingState }): ReactElement {
  const units = useUnits();
  const isOffline = useIsOffline();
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
        {allowAction && <Button {...allowAction} variant="outlined" style={styles.action} />}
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
      {notice ? <NoticeStrip {...notice} /> : following && <FollowingStrip kind={following.kind} />}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({ action: { margin: spacing.md, marginTop: 0 } });
