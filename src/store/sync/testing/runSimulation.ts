import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { ApiError } from '../../../shared/api/ApiError';
import type { Trip } from '../../../shared/api/types';
import { buildTrip } from '../../../testing/builders';
import { createRemoteTrips, type RequestSender } from '../remoteCollections';
import { SimulatedPhone } from './SimulatedPhone';

const STEP_COUNT = 80;
/** A conflict's copy is made in the first round, and reaches the other phone in the second. */
const SETTLING_ROUND_COUNT = 2;

class InjectedFault extends Error {}

/** Each edit appends a unique ID to a trip's title. */
function listEditIds({ title }: Trip): string[] {
  return title.split(' ');
}

function sortById(trips: Iterable<Trip>): Trip[] {
  return [...trips].sort((first, second) => first.id.localeCompare(second.id));
}

/**
 * Two phones of one empty account create, edit, delete, restart and sync at random. Requests and
 * responses are lost, the app is killed between storage writes, and both phones act during a sync.
 * Then both sync without faults. The result depends only on `seed` and the server's responses.
 */
export async function runSimulation(seed: number, sendRequest: RequestSender) {
  const generator = xoroshiro128plus(seed);
  const pickIndex = (count: number) => unsafeUniformIntDistribution(0, count - 1, generator);
  const isDrawn = (percentage: number) => !isSettling && pickIndex(100) < percentage;
  const expectedEditIds = new Set<string>();
  const syncingPhones = new Set<SimulatedPhone>();
  let idCount = 0;
  let isSettling = false;

  const createTripId = () => `trip-${++idCount}`;

  function injectFault(percentage: number, error: Error = new InjectedFault()) {
    if (isDrawn(percentage)) {
      throw error;
    }
  }

  function editTrip(phone: SimulatedPhone, trip: Trip) {
    const editId = (++idCount).toString(36);
    expectedEditIds.add(editId);
    phone.tripsById.set(trip.id, { ...trip, title: `${trip.title} ${editId}`.trim() });
  }

  async function changeRandomTrip(phone: SimulatedPhone) {
    const trips = sortById(phone.tripsById.values());
    const trip = trips.length === 0 || isDrawn(10) ? undefined : trips[pickIndex(trips.length)];
    if (trip && isDrawn(25)) {
      // A deletion discards only the edits that the driver could see.
      listEditIds(trip).forEach((editId) => expectedEditIds.delete(editId));
      await phone.deleteTrip(trip.id);
    } else {
      editTrip(phone, trip ?? buildTrip({ id: createTripId() }));
    }
  }

  async function syncWithFaults(phone: SimulatedPhone) {
    syncingPhones.add(phone);
    try {
      await phone.syncTrips();
    } catch (error) {
      if (!(error instanceof InjectedFault || (error instanceof ApiError && [409, 500].includes(error.status)))) {
        throw error;
      }
    }
    syncingPhones.delete(phone);
  }

  async function runStep(phone: SimulatedPhone) {
    await (isDrawn(50) ? changeRandomTrip(phone) : syncWithFaults(phone));
    if (isDrawn(30)) {
      await phone.restartApp();
    }
  }

  async function interruptSync(phone: SimulatedPhone, faultPercentage: number) {
    const idlePhone = phones.find((candidate) => !syncingPhones.has(candidate));
    if (idlePhone && isDrawn(15)) {
      await runStep(idlePhone);
    }
    if (isDrawn(5)) {
      await changeRandomTrip(phone);
    }
    injectFault(faultPercentage);
  }

  function createPhone(): SimulatedPhone {
    const phone: SimulatedPhone = new SimulatedPhone({
      createTripId,
      beforeStorageAccess: async () => (syncingPhones.has(phone) ? interruptSync(phone, 3) : undefined),
      remote: createRemoteTrips(async (config) => {
        await interruptSync(phone, 8);
        const response = await sendRequest<any>(config).finally(() => interruptSync(phone, 12));
        injectFault(3, new ApiError(500, {}));
        return response;
      }),
    });
    return phone;
  }

  const phones = [createPhone(), createPhone()];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await runStep(phones[pickIndex(phones.length)]);
  }
  isSettling = true;
  for (const phone of Array.from({ length: SETTLING_ROUND_COUNT }, () => phones).flat()) {
    await phone.syncTrips();
  }

  const { versions } = await createRemoteTrips(sendRequest).listChanges(0);
  const serverTrips = sortById(versions.flatMap(({ content }) => content ?? []));
  const storedEditIds = serverTrips.flatMap(listEditIds);
  return {
    serverTrips,
    tripsByPhone: phones.map((phone) => sortById(phone.tripsById.values())),
    lostEditIds: [...expectedEditIds].filter((editId) => !storedEditIds.includes(editId)),
    conflictCount: phones[0].conflictCount + phones[1].conflictCount,
  };
}
