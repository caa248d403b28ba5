import { useEffect, useState } from 'react';
import type { PositionFix } from '../../../shared/services/device';
import { isParked } from '../machine/fixes';

const FIX_TIMEOUT_MS = 8000;

/** Whether fixes stopped arriving while the vehicle was moving. A parked phone may report none. */
export function useIsFixStale(fix: PositionFix | null): boolean {
  const [staleFix, setStaleFix] = useState<PositionFix | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setStaleFix(fix), FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [fix]);
  return fix !== null && fix === staleFix && !isParked(fix);
}
