import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../shared/api/ApiError';
import type { PlaceSummary, Trip } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { navigationRef } from '../../../shared/navigation/navigationRef';
import { showToast } from '../../../shared/toast';
import { getTripTitle } from '../../../shared/trip/tripTitle';
import { addPlaceToTrip, createTrip } from '../../../store/trips/tripActions';
import { compareByLastEdit, useTripStore } from '../../../store/trips/tripStore';

/** Opens the trip whose id `savePlace` returns, since it needs a plan next. */
function saveAndOpenTrip(savePlace: () => string): void {
  try {
    navigationRef.navigate('TripEditor', { tripId: savePlace() });
  } catch (error) {
    showToast({ message: describeError(error) });
  }
}

export function ExplorePlaceActions({ place, isBlocked }: { place: PlaceSummary; isBlocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isChoosingTrip, setIsChoosingTrip] = useState(false);
  const tripsById = useTripStore((state) => state.tripsById);
  const trips = [...tripsById.values()].filter(({ status }) => status !== 'completed').sort(compareByLastEdit);

  const addToTrip = (trip: Trip): void => {
    setIsChoosingTrip(false);
    saveAndOpenTrip(() => {
      addPlaceToTrip(trip.id, place);
      return trip.id;
    });
  };

  return (
    <>
      {trips.length > 0 && (
        <Button
          variant="outlined"
          label={t('places.trip.addToExisting')}
          isDisabled={isBlocked}
          onPress={() => setIsChoosingTrip(true)}
        />
      )}
      <Button
        icon="plus"
        label={t('places.trip.saveToNew')}
        isDisabled={isBlocked}
        onPress={() => saveAndOpenTrip(() => createTrip({ destination: place }).id)}
      />
      <ModalSheet
        isVisible={isChoosingTrip}
        title={t('places.trip.chooseTrip')}
        onClose={() => setIsChoosingTrip(false)}
      >
        <ListGroup>
          {trips.map((trip) =>
            trip.waypoints.some(({ placeId }) => placeId === place.id) ? (
              <ListRow
                key={trip.id}
                icon="check"
                iconColor="success"
                label={getTripTitle(trip)}
                description={t('places.trip.alreadyAdded')}
              />
            ) : (
              <ListRow
                key={trip.id}
                icon="map-marker-path"
                label={getTripTitle(trip)}
                onPress={() => addToTrip(trip)}
              />
            ),
          )}
        </ListGroup>
      </ModalSheet>
    </>
  );
}
