import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route, Trip } from '../../../shared/api/types';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { splitTripIntoDays } from '../../../shared/trip/tripDays';
import { useUnits } from '../../../store/rig/rigStore';
import { isLongDay } from '../utils/drivingDays';
import { formatDrive } from '../utils/tripText';

/** Renders nothing for a trip that takes one ordinary day. */
export function DayList({ trip, route }: { trip: Trip; route: Route }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const days = splitTripIntoDays(trip.waypoints, route);
  const hasLongDay = days.some((day) => isLongDay(day, trip.dailyDrivingMaximum));
  if (days.length === 1 && !hasLongDay) {
    return null;
  }
  return (
    <ListGroup title={t('trips.days.title')}>
      {days.map(({ dayNumber, lastLegIndex, distanceMi, durationMin }) => (
        <ListRow
          key={dayNumber}
          icon={dayNumber === days.length ? 'flag-checkered' : 'weather-night'}
          iconColor={dayNumber === days.length ? 'text' : 'overnight'}
          label={t('trips.days.day', { number: dayNumber })}
          value={formatDrive(distanceMi, durationMin, units)}
          description={t('trips.days.endsAt', { name: trip.waypoints[lastLegIndex + 1]?.name })}
        />
      ))}
      {hasLongDay && (
        <ListRow
          icon="bed-outline"
          iconColor="accent"
          label={t('trips.days.findOvernight')}
          labelColor="accent"
          description={t('trips.days.longDay')}
          onPress={() => navigation.navigate('Stops', { tripId: trip.id, category: 'overnight' })}
        />
      )}
    </ListGroup>
  );
}
