import { focusManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PurchaseResult } from '../../src/shared/services/billing';
import { useIsPro } from '../../src/store/entitlement/entitlementStore';
import { expireSubscription, usePurchaseOutcome } from './fakeBilling';

async function expireAndRefocus(): Promise<void> {
  await expireSubscription();
  // The app checks its entitlement when it returns to the foreground.
  focusManager.onFocus();
}

export function BillingControls(): ReactElement {
  const outcome = usePurchaseOutcome();
  const isPro = useIsPro();
  return (
    <fieldset>
      <legend>App store sandbox</legend>
      <label>
        Next purchase
        <select
          value={outcome}
          onChange={(event) => usePurchaseOutcome.setState(event.target.value as PurchaseResult['outcome'])}
        >
          <option value="purchased">succeeds</option>
          <option value="refused">is refused</option>
          <option value="cancelled">is cancelled</option>
        </select>
      </label>
      <button disabled={!isPro} onClick={() => void expireAndRefocus()}>
        Expire the subscription
      </button>
    </fieldset>
  );
}
