import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { useGuidedTripStore } from '../../../store/guidance/guidedTrip';
import { useRig } from '../../../store/rig/rigStore';
import { dismissConflict, useNextConflict } from '../../../store/sync/conflictStore';
import { canInterruptScreen } from '../utils/canInterruptScreen';
import { RigConflictDialog } from './RigConflictDialog';

/** Tells the driver of each sync conflict in turn, but not while driving. */
export function ConflictDialog(): ReactElement | null {
  const { t } = useTranslation();
  const route = useRoute();
  const conflict = useNextConflict();
  const rig = useRig();
  const isGuidanceRunning = useGuidedTripStore(({ tripId }) => tripId !== null);
  if (conflict === undefined || rig === null || isGuidanceRunning || !canInterruptScreen(route.name)) {
    return null;
  }
  const closeDialog = (): void => dismissConflict(conflict);
  if (conflict.kind === 'rigReplaced') {
    return <RigConflictDialog phoneRig={conflict.replacedRig} accountRig={rig} onResolved={closeDialog} />;
  }
  return (
    <Dialog
      isVisible
      title={t(`account.conflict.${conflict.kind}.title`)}
      message={t(`account.conflict.${conflict.kind}.message`, conflict)}
      actions={<Button label={t('account.conflict.acknowledge')} onPress={closeDialog} />}
      onClose={closeDialog}
    />
  );
}
