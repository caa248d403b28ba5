import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ManeuverRow } from '../../../src/features/navigation/components/ManeuverRow';
import { FloatingPanel } from '../../../src/features/navigation/components/MapPanels';
import { MessageRow } from '../../../src/features/navigation/components/MessageRow';
import { FollowingStrip, NoticeStrip } from '../../../src/features/navigation/components/TurnCardStrips';
import { AppText } from '../../../src/shared/components/AppText';
import { formatDuration } from '../../../src/shared/format/travel';
import type { CarGuidance, CarLeg } from '../../../src/shared/services/car';
import { spacing } from '../../../src/shared/theme';

export function CarLegSummary({ leg: { stop, estimate } }: { leg: CarLeg }): ReactElement {
  return (
    <>
      <AppText variant="title">
        {formatDuration(Math.max(1, estimate.durationMin))} · {estimate.distance.value} {estimate.distance.unit}
      </AppText>
      <AppText variant="name" color="textSecondary" numberOfLines={1}>
        to {stop.name}
      </AppText>
    </>
  );
}

export function CarGuidancePanels({ leg, banner, alert }: CarGuidance): ReactElement {
  return (
    <>
      <FloatingPanel>
        {banner.kind === 'message' ? (
          <MessageRow isWarning={false} {...banner} />
        ) : (
          <>
            <ManeuverRow {...banner.next} title={banner.next.text} distance={banner.next.estimate.distance} />
            {banner.following && <FollowingStrip kind={banner.following.kind} />}
          </>
        )}
        {alert && <NoticeStrip icon={alert.icon} text={alert.text} />}
      </FloatingPanel>
      <FloatingPanel style={styles.summary}>
        <CarLegSummary leg={leg} />
      </FloatingPanel>
    </>
  );
}

const styles = StyleSheet.create({ summary: { padding: spacing.md } });
