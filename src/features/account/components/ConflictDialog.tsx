import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RigProfile } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { useGuidedTripStore } from '../../../store/guidance/guidedTrip';
import { useRig } from '../../../store/rig/rigStore';
import { dismissConflict, useNextConflict } from '../../../store/sync/conflictStore';
import { saveRigValues } from '../../../store/sync/localRigs';
import { canInterruptScreen } from '../utils/canInterruptScreen';
import { RigChoices } from './RigChoices';

/** Tells the driver of each sync conflict in turn, but not while driving. */
export function ConflictDialog(): ReactElement | null {
  const { t } = useTranslation();
  const route = useRoute();
  const conflict = useNextConflict();
  const rig = useRig();
  const isGuidanceRunning = useGuidedTripStore(({ tripId }) => tripId !== null);
  const [selectedRig, setSelectedRig] = useState<RigProfile | null>(null);
  if (conflict === undefined || rig === null || isGuidanceRunning || !canInterruptScreen(route.name)) {
    return null;
  }

  const resolveConflict = (): void => {
    if (selectedRig !== null) {
      saveRigValues(selectedRig);
      setSelectedRig(null);
    }
    dismissConflict(conflict);
  };

  if (conflict.kind === 'rigReplaced') {
    // A wrong height is dangerous, so this dialog has no default choice and cannot be dismissed.
    return (
      <Dialog
        isVisible
        title={t('account.conflict.rigTitle')}
        message={t('account.conflict.rigMessage')}
        actions={
          <Button
            label={t('account.conflict.useRig')}
            isDisabled={selectedRig !== rig && selectedRig !== conflict.replacedRig}
            onPress={resolveConflict}
          />
        }
        onClose={() => undefined}
      >
        <RigChoices
          phoneRig={conflict.replacedRig}
          accountRig={rig}
          selectedRig={selectedRig}
          onSelect={setSelectedRig}
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      isVisible
      title={t(`account.conflict.${conflict.kind}.title`)}
      message={
        conflict.kind === 'tripCopied'
          ? t('account.conflict.tripCopied.message', conflict)
          : t('account.conflict.tripKept.message', conflict)
      }
      actions={<Button label={t('account.conflict.acknowledge')} onPress={resolveConflict} />}
      onClose={resolveConflict}
    />
  );
}
