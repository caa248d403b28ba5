import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getIsOffline } from '../../../shared/api/connection';
import type { AvoidedRoad, Route, Trip, Waypoint } from '../../../shared/api/types';
import type { WaypointTarget } from '../../../shared/navigation/types';
import { hideToast, showToast } from '../../../shared/toast';
import { reopenTrip, restartTrip, type RouteInputs } from '../../../shared/trip/tripStatus';
import { canMoveWaypoint, moveWaypoint, removeWaypoints } from '../../../shared/trip/waypoints';
import { saveRoute } from '../../../store/routes/routeStore';
import { editRouteInputs } from '../../../store/trips/tripActions';
import { getTrip, requireTrip, updateTrip } from '../../../store/trips/tripStore';

export interface EditConfirmation {
  reason: 'offline' | 'active';
  confirmEdit: () => void;
  cancelEdit: () => void;
}

export interface TripEditing {
  /** Set while an edit that would remove a route in use awaits the driver's decision. */
  confirmation: EditConfirmation | null;
  openSearch: (target: WaypointTarget) => void;
  removeWaypoint: (waypoint: Waypoint) => void;
  reorderWaypoint: (fromIndex: number, toIndex: number) => void;
  removeAvoidedRoad: (road: AvoidedRoad, name: string) => void;
  clearProgress: () => void;
}

interface PendingEdit {
  trip: Trip;
  reason: EditConfirmation['reason'];
  applyEdit: () => void;
}

export function useTripEditing(trip: Trip, route: Route | undefined): TripEditing {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingEdit, setPendingEdit] = useState<PendingEdit | null>(null);

  useEffect(() => navigation.addListener('blur', hideToast), [navigation]);

  function requestEdit(applyEdit: () => void): void {
    if (trip.routeId !== null && getIsOffline()) {
      setPendingEdit({ trip, reason: 'offline', applyEdit });
    } else if (trip.status === 'active') {
      setPendingEdit({ trip, reason: 'active', applyEdit });
    } else {
      applyEdit();
    }
  }

  function applyWithUndo(message: string, applyEdit: () => void): void {
    applyEdit();
    const editedTrip = requireTrip(trip.id);
    const undoEdit = (): void => {
      if (getTrip(trip.id)?.waypoints !== editedTrip.waypoints) {
        showToast({ message: t('trips.errors.undoOutdated') });
        return;
      }
      // The edit may have released the route from storage.
      if (route) {
        void saveRoute(route);
      }
      updateTrip(trip.id, ({ title }) => ({ ...trip, title }));
    };
    showToast({ message, action: { label: t('common.undo'), onPress: undoEdit } });
  }

  function changeRouteInputs(message: string, changes: Partial<RouteInputs>): void {
    requestEdit(() => applyWithUndo(message, () => editRouteInputs(trip.id, () => changes)));
  }

  const { waypoints } = reopenTrip(trip);
  return {
    // A pending edit was computed from one version of the trip, and is dropped if the trip changes.
    confirmation:
      pendingEdit?.trip === trip
        ? {
            reason: pendingEdit.reason,
            cancelEdit: () => setPendingEdit(null),
            confirmEdit: () => {
              setPendingEdit(null);
              pendingEdit.applyEdit();
            },
          }
        : null,
    openSearch: (target) => requestEdit(() => navigation.navigate('PlaceSearch', { tripId: trip.id, target })),
    removeWaypoint: ({ id, name }) =>
      changeRouteInputs(t('trips.waypoints.removed', { name }), { waypoints: removeWaypoints(waypoints, [id]) }),
    reorderWaypoint: (fromIndex, toIndex) => {
      if (!canMoveWaypoint(waypoints, fromIndex, toIndex)) {
        showToast({ message: t('trips.errors.moveBeforeReached') });
        return;
      }
      changeRouteInputs(t('trips.waypoints.moved', { name: waypoints[fromIndex].name, position: toIndex + 1 }), {
        waypoints: moveWaypoint(waypoints, fromIndex, toIndex),
      });
    },
    removeAvoidedRoad: (road, name) =>
      changeRouteInputs(t('trips.avoidedRoads.removed', { name }), {
        avoidedRoads: trip.avoidedRoads.filter((otherRoad) => otherRoad !== road),
      }),
    clearProgress: () => applyWithUndo(t('trips.waypoints.restarted'), () => updateTrip(trip.id, restartTrip)),
  };
}
