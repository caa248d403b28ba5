import type { RigProfile } from '../../shared/api/types';
import { getIsGuidanceRunning } from '../guidance/guidedTrip';
import { getRig, requireRig, saveRig } from '../rig/rigStore';
import { addConflict } from './conflictStore';
import { hasSameContent } from './hasSameContent';
import type { LocalCollection } from './types';

function copyIdentity({ id, disclaimerAcceptedAt }: RigProfile, rig: RigProfile): RigProfile {
  return { ...rig, id, disclaimerAcceptedAt };
}

function isSameVehicle(first: RigProfile, second: RigProfile): boolean {
  return hasSameContent(first, { ...copyIdentity(first, second), units: first.units });
}

function recordConflict(localRig: RigProfile | null, remoteRig: RigProfile | null): void {
  if (localRig !== null && remoteRig !== null && !isSameVehicle(localRig, remoteRig)) {
    addConflict({ kind: 'rigReplaced', replacedRig: localRig });
  }
}

/** Every route depends on the rig, so its measurements never change without the driver being told. */
function replaceRig(remoteRig: RigProfile): void {
  const localRig = getRig();
  if (localRig?.id !== remoteRig.id) {
    recordConflict(localRig, remoteRig);
  } else if (!isSameVehicle(localRig, remoteRig)) {
    addConflict({ kind: 'rigChanged' });
  }
  saveRig(remoteRig);
}

export const localRigs: LocalCollection<RigProfile> = {
  getRecords: () => {
    const rig = getRig();
    return new Map(rig && [[rig.id, rig]]);
  },
  writeRecord: (_rigId, rig) => rig && replaceRig(rig),
  isBlank: () => false,
  isInUse: getIsGuidanceRunning,
  recordConflict,
};

/** All phones of an account use the rig that was set up first. During guidance a phone keeps its current one. */
export function selectAccountRig<Candidate extends RigProfile>(rigs: Candidate[]): Candidate | undefined {
  if (getIsGuidanceRunning()) {
    return rigs.find(({ id }) => id === getRig()?.id);
  }
  return [...rigs].sort(
    (first, second) =>
      Date.parse(first.disclaimerAcceptedAt) - Date.parse(second.disclaimerAcceptedAt) ||
      (first.id < second.id ? -1 : 1),
  )[0];
}

/** Gives the account's rig the values of `rig`. */
export function saveRigValues(rig: RigProfile): void {
  saveRig(copyIdentity(requireRig(), rig));
}
