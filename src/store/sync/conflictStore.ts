import { t } from '../../i18n';
import { UserFacingError } from '../../shared/api/ApiError';
import type { RigProfile } from '../../shared/api/types';
import { createPersistedStore } from '../persistedStore';
import { hasSameContent } from './hasSameContent';

export type Conflict =
  | { kind: 'tripCopied'; title: string; copyTitle: string }
  | { kind: 'tripKept'; title: string }
  | { kind: 'rigChanged' }
  | { kind: 'rigReplaced'; replacedRig: RigProfile };

const useConflictStore = createPersistedStore<{ conflicts: Conflict[] }>('account/conflicts', { conflicts: [] });

/** The oldest conflict that the driver has not acknowledged. */
export function useNextConflict(): Conflict | undefined {
  return useConflictStore((state) => state.conflicts[0]);
}

/** Does nothing if an equal conflict is already waiting. */
export function addConflict(conflict: Conflict): void {
  const { conflicts } = useConflictStore.getState();
  if (!conflicts.some((other) => hasSameContent(other, conflict))) {
    useConflictStore.setState({ conflicts: [...conflicts, conflict] });
  }
}

export function dismissConflict(conflict: Conflict): void {
  useConflictStore.setState(({ conflicts }) => ({ conflicts: conflicts.filter((other) => other !== conflict) }));
}

/** Throws `UserFacingError` while the driver has yet to pick between two rigs. A car display does not show that dialog. */
export function assertRigSelected(): void {
  if (useConflictStore.getState().conflicts.some(({ kind }) => kind === 'rigReplaced')) {
    throw new UserFacingError(t('account.conflict.rigUnselectedError'));
  }
}
