import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Trip } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { IconButton } from '../../../shared/components/IconButton';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/navigation/types';
import { spacing } from '../../../shared/theme';
import { getTripTitle } from '../../../shared/trip/tripTitle';
import { useRig } from '../../../store/rig/rigStore';
import { createTrip, isBlankTrip } from '../../../store/trips/tripActions';
import { compareByLastEdit, deleteTrip, useTripStore } from '../../../store/trips/tripStore';
import { AdBanner } from '../../billing/components/AdBanner';
import { RigIllustration } from '../../rig/components/RigShapes';
import { RigCard } from '../components/RigCard';
import { ShortcutTiles } from '../components/ShortcutTiles';
import { TripCard } from '../components/TripCard';
import { runWithErrorToast } from '../utils/runWithErrorToast';

function useTripsByLastEdit(): Trip[] {
  const tripsById = useTripStore((state) => state.tripsById);
  return useMemo(
    () => [...tripsById.values()].filter((trip) => !isBlankTrip(trip)).sort(compareByLastEdit),
    [tripsById],
  );
}

export function TripsScreen({ navigation }: ScreenProps<'Trips'>): ReactElement {
  const { t } = useTranslation();
  const rig = useRig();
  const trips = useTripsByLastEdit();
  const [tripToDelete, setTripToDelete] = useState<Trip | null>(null);

  const openNewTrip = (): void =>
    runWithErrorToast(() => navigation.navigate('TripEditor', { tripId: createTrip().id }));

  const header = (
    <View style={styles.header}>
      {rig && <RigCard rig={rig} />}
      <ShortcutTiles />
      {trips.length > 0 && (
        <AppText role="heading" variant="bodyStrong" color="textSecondary" style={styles.sectionTitle}>
          {t('trips.list.yourTrips')}
        </AppText>
      )}
    </View>
  );
  const emptyState = (
    <View style={styles.empty}>
      <RigIllustration isTowing={rig?.isTowing ?? false} />
      <AppText role="heading" variant="title" align="center" style={styles.sectionTitle}>
        {t('trips.list.emptyTitle')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('trips.list.emptyMessage')}
      </AppText>
    </View>
  );

  return (
    <Screen
      title={t('trips.list.title')}
      isScrollable={false}
      trailing={
        <IconButton
          icon="cog-outline"
          fill="surface"
          accessibilityLabel={t('trips.list.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <>
          <AdBanner placement="trips" />
          <Button icon="plus" label={t('trips.list.newTrip')} onPress={openNewTrip} />
        </>
      }
    >
      <FlatList
        data={trips}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TripCard trip={item} onRequestDelete={setTripToDelete} />}
        initialNumToRender={6}
        windowSize={5}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.list}
      />
      {tripToDelete && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('trips.list.deleteTitle')}
          message={t('trips.list.deleteMessage', { title: getTripTitle(tripToDelete) })}
          confirmLabel={t('trips.list.deleteConfirm')}
          onConfirm={() => {
            deleteTrip(tripToDelete.id);
            setTripToDelete(null);
          }}
          onCancel={() => setTripToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  header: { gap: spacing.sm, paddingTop: spacing.xs },
  sectionTitle: { marginTop: spacing.md },
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
});
