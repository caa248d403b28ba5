import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WaypointPin } from '../../../shared/map/WaypointPin';
import { colors, radii, sizes, spacing } from '../../../shared/theme';
import type { TripEditing } from '../hooks/useTripEditing';
import { TIMELINE_MARKER_SIZE, TimelineRow } from './TimelineRow';

const ACTIONS_BY_KIND = { origin: 'setOrigin', destination: 'setDestination' } as const;

interface MissingEndpointRowProps {
  kind: keyof typeof ACTIONS_BY_KIND;
  editing: TripEditing;
}

/** A row that looks like an empty field, and opens the search. */
export function MissingEndpointRow({ kind, editing }: MissingEndpointRowProps): ReactElement {
  const { t } = useTranslation();
  const action = ACTIONS_BY_KIND[kind];
  return (
    <TimelineRow
      hasLineAbove={kind === 'destination'}
      hasLineBelow={kind === 'origin'}
      marker={<WaypointPin kind={kind} size={TIMELINE_MARKER_SIZE} />}
      title={t(`trips.waypoints.${action}`)}
      titleColor="accent"
      textBoxStyle={styles.field}
      onPress={() => editing.openSearch({ action })}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.button,
    marginRight: 12,
    marginVertical: spacing.xs,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1.5,
  },
});
