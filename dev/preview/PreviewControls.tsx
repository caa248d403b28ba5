import type { ReactElement } from 'react';
import { BillingControls } from '../billing/BillingControls';
import { DriveControls } from '../driving/DriveControls';
import { useDeviceState } from './deviceState';
import { useSpokenTexts } from './speech';

function erasePhone(): void {
  localStorage.clear();
  location.reload();
}

/** The panel beside the phone that sets the state of the stand-ins. */
export function PreviewControls(): ReactElement {
  const { isAirplaneMode, isLocationDenied } = useDeviceState();
  const spokenTexts = useSpokenTexts((state) => state.texts);
  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <label>
          <input
            type="checkbox"
            checked={isAirplaneMode}
            onChange={(event) => useDeviceState.setState({ isAirplaneMode: event.target.checked })}
          />
          Airplane mode
        </label>
        <label>
          <input
            type="checkbox"
            checked={isLocationDenied}
            onChange={(event) => useDeviceState.setState({ isLocationDenied: event.target.checked })}
          />
          Deny location
        </label>
        <button onClick={erasePhone}>Erase the phone</button>
      </fieldset>
      <DriveControls />
      <BillingControls />
      <fieldset>
        <legend>Spoken prompts</legend>
        <ol role="log" aria-label="Spoken prompts" reversed>
          {spokenTexts.map((text, index) => (
            <li key={spokenTexts.length - index}>{text}</li>
          ))}
        </ol>
      </fieldset>
    </>
  );
}
