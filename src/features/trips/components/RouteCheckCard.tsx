import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineError } from '../../../shared/api/ApiError';
import type { RestrictionSummary, Rig, Route } from '../../../shared/api/types';
import { Icon } from '../../../shared/components/Icon';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { describeRestriction, formatRestrictionValue } from '../../../shared/format/dimensions';
import { joinFacts } from '../../../shared/format/joinFacts';
import { formatDistance, formatRouteMile } from '../../../shared/format/travel';
import type { FuelGapCheck } from '../../../store/stops/useFuelGaps';
import { useAvoidedRestrictions } from '../hooks/useAvoidedRestrictions';
import { preventWrapping } from '../utils/preventWrapping';
import type { MapHighlight } from './TripMap';

const COLLAPSED_AVOIDED_COUNT = 3;
const LOWEST_RESTRICTION_ROWS = [
  { field: 'lowestClearance', icon: 'arrow-collapse-vertical' },
  { field: 'lowestWeightRestriction', icon: 'weight' },
] as const;

interface RouteCheckCardProps {
  route: Route;
  rig: Rig;
  isStale: boolean;
  fuelCheck: FuelGapCheck;
  onHighlight: (highlight: MapHighlight) => void;
}

export function RouteCheckCard({ route, rig, isStale, fuelCheck, onHighlight }: RouteCheckCardProps): ReactElement {
  const { t } = useTranslation();
  const { check } = route;
  const { units } = rig;
  const [isExpanded, setIsExpanded] = useState(false);
  const avoidedQuery = useAvoidedRestrictions(route.routeId);
  const { avoidedRestrictions } = avoidedQuery.data ?? check;
  const hiddenCount = avoidedRestrictions.length - COLLAPSED_AVOIDED_COUNT;
  const isCollapsed = !isExpanded && hiddenCount > 1;

  const renderLowestRow = ({ field, icon }: (typeof LOWEST_RESTRICTION_ROWS)[number]): ReactElement | null => {
    const restriction = check[field];
    const title = t(`trips.check.${field}`);
    return (
      restriction && (
        <ListRow
          key={field}
          icon={icon}
          label={title}
          value={formatRestrictionValue(restriction, units) ?? undefined}
          description={joinFacts([formatRouteMile(restriction.routeMile, units), restriction.roadName])}
          onPress={() => onHighlight({ id: field, title, icon, coordinate: restriction })}
        />
      )
    );
  };
  const renderAvoidedRow = (restriction: RestrictionSummary, index: number): ReactElement => {
    const title = t('trips.check.avoids', { restriction: describeRestriction(restriction, units) });
    const highlight = { id: `avoided:${index}`, title, icon: 'cancel', coordinate: restriction } as const;
    return <ListRow key={index} icon="directions-fork" label={title} onPress={() => onHighlight(highlight)} />;
  };

  return (
    <ListGroup title={t(isStale ? 'trips.check.staleTitle' : 'trips.check.title')}>
      <ListRow
        icon={isStale || check.restrictionCount === 0 ? 'shield-outline' : 'shield-check'}
        iconColor={isStale || check.restrictionCount === 0 ? 'textSecondary' : 'success'}
        label={t('trips.check.passes', { count: check.restrictionCount })}
        description={t('trips.check.caveat')}
      />
      {LOWEST_RESTRICTION_ROWS.map(renderLowestRow)}
      {avoidedRestrictions.slice(0, isCollapsed ? COLLAPSED_AVOIDED_COUNT : undefined).map(renderAvoidedRow)}
      {isCollapsed && (
        <ListRow
          label={t('trips.check.moreAvoided', { count: hiddenCount })}
          labelColor="accent"
          trailing={<Icon name="chevron-down" color="accent" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {avoidedQuery.isError && !(avoidedQuery.error instanceof OfflineError) && (
        <ListRow
          icon="refresh"
          label={t('trips.check.avoidedFailed')}
          description={t('common.tryAgain')}
          trailing={null}
          onPress={() => void avoidedQuery.refetch()}
        />
      )}
      {fuelCheck.status === 'checking' && (
        <ListRow icon="gas-station" label={t('trips.check.fuelChecking')} labelColor="textSecondary" />
      )}
      {fuelCheck.status === 'checked' && fuelCheck.gaps.length === 0 && (
        <ListRow
          icon="gas-station"
          label={t('trips.check.fuelChecked', { range: preventWrapping(formatDistance(rig.rangeMi, units)) })}
        />
      )}
    </ListGroup>
  );
}
