import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RigProfile } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { RadioRow } from '../../../shared/components/ChoiceRows';
import { Dialog } from '../../../shared/components/Dialog';
import { ListGroup } from '../../../shared/components/ListGroup';
import { formatRigDimensions } from '../../../shared/format/dimensions';
import { formatDistance } from '../../../shared/format/travel';
import { restoreReplacedRig } from '../../../store/sync/localRigs';

const RIG_SOURCES = ['phoneRig', 'accountRig'] as const;

type RigSource = (typeof RIG_SOURCES)[number];

interface RigConflictDialogProps extends Record<RigSource, RigProfile> {
  onResolved: () => void;
}

/** Has no default and cannot be dismissed, since a wrong height is dangerous. */
export function RigConflictDialog({ onResolved, ...rigs }: RigConflictDialogProps): ReactElement {
  const { t } = useTranslation();
  const [selectedSource, setSelectedSource] = useState<RigSource | null>(null);
  const { units } = rigs.phoneRig;

  const describeRig = (rig: RigProfile): string => {
    const details = t('account.conflict.rigDetails', {
      ...formatRigDimensions(rig, units),
      fuelType: t(`rig.fuelTypes.${rig.fuelType}`),
      range: formatDistance(rig.rangeMi, units),
    });
    return rig.isTowing ? t('account.conflict.towingRigDetails', { details }) : details;
  };
  const confirmSelection = (): void => {
    if (selectedSource === 'phoneRig') {
      restoreReplacedRig(rigs.phoneRig);
    }
    onResolved();
  };

  return (
    <Dialog
      isVisible
      title={t('account.conflict.rigTitle')}
      message={t('account.conflict.rigMessage')}
      actions={
        <Button label={t('account.conflict.useRig')} isDisabled={selectedSource === null} onPress={confirmSelection} />
      }
      onClose={() => undefined}
    >
      <ListGroup>
        {RIG_SOURCES.map((source) => (
          <RadioRow
            key={source}
            label={t(`account.conflict.${source}`, { name: rigs[source].name })}
            description={describeRig(rigs[source])}
            isChecked={source === selectedSource}
            onSelect={() => setSelectedSource(source)}
          />
        ))}
      </ListGroup>
    </Dialog>
  );
}
