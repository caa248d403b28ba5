import type { ReactElement } from 'react';
import { useIsOffline } from '../../../shared/api/connection';
import { roundManeuverDistance } from '../../../shared/format/travel';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { useUnits } from '../../../store/rig/rigStore';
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
    return (
      <FloatingPanel>
        <MessageRow {...banner} />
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
