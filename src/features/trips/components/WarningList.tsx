import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route, Waypoint } from '../../../shared/api/types';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { formatRouteMile } from '../../../shared/format/travel';
import { getBounds } from '../../../shared/geometry/bounds';
import { getRouteLine, sliceRouteLine } from '../../../shared/geometry/routeLine';
import type { FuelGap } from '../../../shared/trip/fuelGaps';
import { listTripWarnings, type TripWarning } from '../../../shared/trip/routeWarnings';
import { useUnits } from '../../../store/rig/rigStore';
import type { MapHighlight } from './TripMap';

const COLLAPSED_WARNING_COUNT = 2;

interface WarningListProps {
  route: Route;
  waypoints: Waypoint[];
  fuelGaps: FuelGap[];
  highlight: MapHighlight | null;
  onHighlight: (highlight: MapHighlight) => void;
}

/** Each press of a grouped warning highlights its next occurrence. */
export function WarningList({ route, waypoints, fuelGaps, highlight, onHighlight }: WarningListProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  const warnings = useMemo(
    () => listTripWarnings({ route, waypoints, fuelGaps, units }),
    [route, waypoints, fuelGaps, units],
  );
  const hiddenCount = warnings.length - COLLAPSED_WARNING_COUNT;
  const isCollapsible = hiddenCount > 1;

  const renderWarning = ({ id, title, detail, icon, locations, routeMile, endMile }: TripWarning): ReactElement => {
    const shownIndex = highlight?.id === id ? highlight.locationIndex : undefined;
    const message =
      shownIndex === undefined || locations.length === 1
        ? detail
        : t('trips.editor.warningLocation', {
            position: formatRouteMile(locations[shownIndex].routeMile, units),
            number: shownIndex + 1,
            total: locations.length,
          });
    const highlightNextLocation = (): void => {
      const locationIndex = shownIndex === undefined ? 0 : (shownIndex + 1) % locations.length;
      const bounds =
        endMile === undefined ? undefined : getBounds(sliceRouteLine(getRouteLine(route), routeMile, endMile));
      onHighlight({ id, title, icon, coordinate: locations[locationIndex].coordinate, locationIndex, bounds });
    };
    return (
      <Banner key={id} tone="warning" icon={icon} title={title} message={message} onPress={highlightNextLocation} />
    );
  };

  return (
    <>
      {(isCollapsible && !isExpanded ? warnings.slice(0, COLLAPSED_WARNING_COUNT) : warnings).map(renderWarning)}
      {isCollapsible && (
        <Button
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={
            isExpanded
              ? t('trips.editor.showFewerWarnings')
              : t('trips.editor.showMoreWarnings', { count: hiddenCount })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
