import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { t } from '../../../i18n';
import type { RigProfile } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { useGuidedTripStore } from '../../../store/guidance/guidedTrip';
import { useRig } from '../../../store/rig/rigStore';
import { dismissConflict, useNextConflict, type Conflict } from '../../../store/sync/conflictStore';
import { saveRigValues } from '../../../store/sync/localRigs';
import { canInterruptScreen } from '../utils/canInterruptScreen';
import { listRigFacts } from '../utils/listRigFacts';
import { RigChoices } from './RigChoices';

function describeConflict(conflict: Exclude<Conflict, { kind: 'rigReplaced' }>): string {
  switch (conflict.kind) {
    case 'tripCopied':
      return t('account.conflict.tripCopied.message', conflict);
    case 'tripKept':
      return t('account.conflict.tripKept.message', conflict);
    case 'rigChanged':
      return t('account.conflict.rigChanged.message');
  }
}

/** Tells the driver of each sync conflict in turn, but not while driving. */
export function ConflictDialog(): ReactElement | null {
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
        isInline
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
      isInline
      title={t(`account.conflict.${conflict.kind}.title`)}
      message={describeConflict(conflict)}
      actions={<Button label={t('account.conflict.acknowledge')} onPress={resolveConflict} />}
      onClose={resolveConflict}
    >
      {conflict.kind === 'rigChanged' && (
        <ListGroup>
          <ListRow
            icon="rv-truck"
            iconColor="accent"
            label={rig.name}
            description={listRigFacts(rig, rig.units).join(' · ')}
          />
        </ListGroup>
      )}
    </Dialog>
  );
}
