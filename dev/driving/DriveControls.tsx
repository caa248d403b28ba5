import type { ReactElement } from 'react';
import { useGuidanceStore } from '../../src/features/navigation/guidance/guidanceStore';
import { CarDisplayWindow } from './car/CarDisplayWindow';
import { connectCar, usePreviewCar } from './previewCarDisplay';
import { useDriveState } from './simulatedDrive';
import { driveToNextStop, driveToNextTurn } from './simulatedLocation';

const SPEED_FACTORS = [1, 5, 25];

export function DriveControls(): ReactElement {
  const { speedFactor, isLeavingRoute, isSignalLost } = useDriveState();
  const isNavigating = useGuidanceStore(({ session }) => session?.navigation.phase === 'navigating');
  const isCarConnected = usePreviewCar(({ view }) => view !== null);
  return (
    <fieldset>
      <legend>Simulated drive</legend>
      <label>
        Speed after Go
        <select
          value={speedFactor}
          onChange={(event) => useDriveState.setState({ speedFactor: Number(event.target.value) })}
        >
          <option value={0}>parked</option>
          {SPEED_FACTORS.map((factor) => (
            <option key={factor} value={factor}>
              {factor}×
            </option>
          ))}
        </select>
      </label>
      <button disabled={!isNavigating} onClick={driveToNextTurn}>
        Jump to the next turn
      </button>
      <button disabled={!isNavigating} onClick={driveToNextStop}>
        Jump to the next stop
      </button>
      <button disabled={!isNavigating} onClick={() => useDriveState.setState({ isLeavingRoute: !isLeavingRoute })}>
        {isLeavingRoute ? 'Return to the route' : 'Take a wrong turn'}
      </button>
      <label>
        <input
          type="checkbox"
          checked={isSignalLost}
          onChange={(event) => useDriveState.setState({ isSignalLost: event.target.checked })}
        />
        No GPS signal
      </label>
      <button disabled={isCarConnected} onClick={connectCar}>
        Connect a car display
      </button>
      <CarDisplayWindow />
    </fieldset>
  );
}
