import { t } from '../../../i18n';
import type { RigProfile, UnitSystem } from '../../../shared/api/types';
import { formatRigDimensions } from '../../../shared/format/dimensions';
import { formatDistance } from '../../../shared/format/travel';

export function listRigFacts(rig: RigProfile, units: UnitSystem): string[] {
  const dimensions = formatRigDimensions(rig, units);
  return [
    t('account.conflict.height', dimensions),
    t('account.conflict.length', dimensions),
    t('account.conflict.width', dimensions),
    dimensions.weight,
    t(`rig.fuelTypes.${rig.fuelType}`),
    t('account.conflict.range', { range: formatDistance(rig.rangeMi, units) }),
    t(rig.isTowing ? 'account.conflict.towing' : 'account.conflict.notTowing'),
  ];
}
