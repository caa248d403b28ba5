import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rig, Route, Trip } from '../../../shared/api/types';
import { colors, paperColors, radii, spacing } from '../../../shared/theme';
import { useFuelGaps } from '../../../store/stops/useFuelGaps';
import { useSheetExport } from '../hooks/useSheetExport';
import { buildDirectionsSheet } from '../utils/directionsSheet';
import { ExportActions } from './ExportActions';
import { ImagePageRenderer, type ImagePageRendererHandle } from './ImagePageRenderer';
import { SheetRowView } from './SheetRowView';

interface TripDirectionsProps {
  trip: Trip;
  route: Route;
  rig: Rig;
}

export function TripDirections({ trip, route, rig }: TripDirectionsProps): ReactElement {
  const { status, gaps } = useFuelGaps(trip);
  const fuelGaps = status === 'checked' ? gaps : null;
  const sheet = useMemo(() => buildDirectionsSheet({ trip, route, rig, fuelGaps }), [trip, route, rig, fuelGaps]);
  const imageRendererRef = useRef<ImagePageRendererHandle>(null);
  const sheetExport = useSheetExport({ trip, route, sheet, imageRendererRef });
  return (
    <>
      <ImagePageRenderer ref={imageRendererRef} />
      <View style={styles.container}>
        <View style={styles.page}>
          <FlashList
            data={sheet.rows}
            getItemType={(row) => row.kind}
            renderItem={({ item }) => <SheetRowView row={item} />}
            contentContainerStyle={styles.rows}
          />
        </View>
        <ExportActions sheetExport={sheetExport} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.background },
  page: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.sm,
    marginBottom: spacing.xs,
    backgroundColor: paperColors.background,
    borderRadius: radii.control,
  },
  rows: { padding: spacing.md },
});
