import type { ReactElement } from 'react';
import type { PlaceSummary } from '../../../shared/api/types';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { getPlaceType, PLACE_TYPE_ICONS } from '../utils/placeType';

interface BlockedSummaryRowProps {
  /** "3 stops don't fit your rig". */
  label: string;
  isExpanded: boolean;
  onPress: () => void;
}

export function BlockedSummaryRow({ label, isExpanded, onPress }: BlockedSummaryRowProps): ReactElement {
  return (
    <ListRow
      label={label}
      icon="cancel"
      iconColor="errorText"
      aria-expanded={isExpanded}
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
      onPress={onPress}
    />
  );
}

interface BlockedPlaceRowProps {
  place: PlaceSummary;
  reason: string;
  onPress: () => void;
}

export function BlockedPlaceRow({ place, reason, onPress }: BlockedPlaceRowProps): ReactElement {
  return (
    <ListRow label={place.name} description={reason} icon={PLACE_TYPE_ICONS[getPlaceType(place)]} onPress={onPress} />
  );
}
