import type { Trip } from '../../../shared/api/types';
import { Replica } from '../Replica';
import { syncReplica } from '../syncReplica';
import type { Checkpoint, LocalCollection, RemoteCollection, SyncEntry, SyncStorage } from '../types';

interface PhoneEnvironment {
  remote: RemoteCollection<Trip>;
  createTripId: () => string;
  /** Runs before each storage operation, and rejects to interrupt it. */
  beforeStorageAccess: () => Promise<void>;
}

/** The real sync core on storage in memory. Everything but `replica` survives a restart. */
export class SimulatedPhone {
  readonly tripsById = new Map<string, Trip>();
  conflictCount = 0;
  private readonly entriesById = new Map<string, SyncEntry<Trip>>();
  private checkpoint: Checkpoint | null = null;
  private replica: Replica<Trip>;

  constructor(private readonly environment: PhoneEnvironment) {
    this.replica = this.createReplica();
  }

  async restartApp() {
    this.replica = this.createReplica();
    await this.replica.loadState();
  }

  async deleteTrip(tripId: string) {
    this.tripsById.delete(tripId);
    await this.replica.recordDeletions();
  }

  async syncTrips() {
    await syncReplica(this.replica, this.environment.remote, 'account');
  }

  private createReplica() {
    const { beforeStorageAccess, createTripId } = this.environment;
    const local: LocalCollection<Trip> = {
      getRecords: () => this.tripsById,
      writeRecord: (id, trip) => writeMapEntry(this.tripsById, id, trip),
      isBlank: () => false,
      isInUse: () => false,
      recordConflict: (localTrip, remoteTrip) => {
        this.conflictCount += 1;
        if (localTrip && remoteTrip) {
          const id = createTripId();
          this.tripsById.set(id, { ...localTrip, id });
        }
      },
    };
    const storage: SyncStorage<Trip> = {
      readState: async () => ({ entries: [...this.entriesById.values()], checkpoint: this.checkpoint }),
      writeEntry: (id, entry) => beforeStorageAccess().then(() => writeMapEntry(this.entriesById, id, entry)),
      writeCheckpoint: (checkpoint) => beforeStorageAccess().then(() => void (this.checkpoint = checkpoint)),
      flushRecords: beforeStorageAccess,
    };
    return new Replica(local, storage);
  }
}

function writeMapEntry<Value>(map: Map<string, Value>, key: string, value: Value | null) {
  if (value === null) {
    map.delete(key);
  } else {
    map.set(key, value);
  }
}
