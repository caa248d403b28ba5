import { act } from '@testing-library/react-native';
import { addConflict } from '../../../store/sync/conflictStore';
import { buildPlannedTrip, buildRig, buildRoute } from '../../../testing/builders';
import { renderApp } from '../../../testing/renderApp';
import { beginGuidance } from './beginGuidance';

test('guidance does not begin while a rig conflict is unresolved', async () => {
  const trip = buildPlannedTrip();
  await renderApp({ trips: [trip], routes: [buildRoute()] });

  act(() => addConflict({ kind: 'rigReplaced', replacedRig: buildRig({ heightIn: 162 }) }));

  await expect(beginGuidance(trip.id, new AbortController().signal)).rejects.toThrow('pick the right rig');
});
