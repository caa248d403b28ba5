import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServices } from '../../../shared/services';
import type { AdSlotProps } from '../../../shared/services/billing';
import { useIsPro } from '../../../store/entitlement/entitlementStore';

/** Renders the ad slot for a free user. A covered screen unmounts it, so no ad runs under navigation. */
export function AdBanner({ placement }: AdSlotProps): ReactElement | null {
  const { AdSlot } = useServices();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  return isFocused && !isPro ? <AdSlot placement={placement} /> : null;
}
