import type { ReactElement } from 'react';
import { useRig } from '../../../store/rig/rigStore';
import { ExploreView } from '../components/ExploreView';

export function ExploreScreen(): ReactElement | null {
  const rig = useRig();
  return rig && <ExploreView rig={rig} />;
}
