import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DailyDrivingMaximum, Route, Trip } from '../../../shared/api/types';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { MINUTES_PER_HOUR } from '../../../shared/format/units';
import { splitTripIntoDays, type TripDay } from '../../../shared/trip/tripDays';
import { useUnits } from '../../../store/rig/rigStore';
import { formatDrive } from '../utils/tripText';

/** Applies until the driver sets a maximum for the trip. */
const LONG_DAY_THRESHOLD: DailyDrivingMaximum = { unit: 'hours', value: 8 };

function exceedsMaximum(day: TripDay, { unit, value }: DailyDrivingMaximum): boolean {
  return (unit === 'hours' ? day.durationMin / MINUTES_PER_HOUR : day.distanceMi) > value;
}

/** Renders nothing for a trip that takes one ordinary day. */
export function DayList({ trip, route }: { trip: Trip; route: Route }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const days = splitTripIntoDays(trip.waypoints, route);
  const hasLongDay = days.some((day) => exceedsMaximum(day, trip.dailyDrivingMaximum ?? LONG_DAY_THRESHOLD));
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
