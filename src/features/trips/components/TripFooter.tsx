import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../../shared/api/connection';
import type { Trip } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { ScreenFooter } from '../../../shared/components/ScreenFooter';
import { spacing } from '../../../shared/theme';
import { countReachedStops } from '../../../shared/trip/tripStatus';
import { hasBothEndpoints } from '../../../shared/trip/waypoints';
import { useIsPro } from '../../../store/entitlement/entitlementStore';
import type { TripPlanning } from '../hooks/useTripPlanning';

interface TripFooterProps {
  trip: Trip;
  isStale: boolean;
  planning: TripPlanning;
}

export function TripFooter({ trip, isStale, planning }: TripFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isPro = useIsPro();
  const params = { tripId: trip.id };
  const hasRoute = trip.routeId !== null;
  const needsPlan = !hasRoute || isStale;
  const isUnderway = trip.status === 'active' || countReachedStops(trip) > 0;
  const startLabel = t(isUnderway ? 'trips.list.resume' : 'trips.editor.startTrip');

  return (
    <ScreenFooter hasDivider>
      {hasRoute && (
        <View style={styles.row}>
          <Button
            variant="outlined"
            icon="format-list-numbered"
            label={t('trips.editor.directions')}
            onPress={() => navigation.navigate('Directions', params)}
            style={styles.rowButton}
          />
          <Button
            variant="outlined"
            icon={isPro ? 'navigation-variant' : 'crown'}
            iconColor={isPro ? 'accent' : 'pro'}
            label={startLabel}
            accessibilityLabel={isPro ? startLabel : t('trips.editor.proAction', { label: startLabel })}
            onPress={() => navigation.navigate('RoutePreview', params)}
            style={styles.rowButton}
          />
        </View>
      )}
      {needsPlan && isOffline && (
        <AppText variant="label" color="textSecondary" align="center">
          {t('trips.editor.planOffline')}
        </AppText>
      )}
      {needsPlan ? (
        <Button
          icon="map-marker-path"
          label={t(hasRoute ? 'trips.editor.planAgain' : 'trips.editor.plan')}
          isDisabled={isOffline || !hasBothEndpoints(trip.waypoints)}
          isBusy={planning.isPlanning}
          onPress={planning.startPlanning}
        />
      ) : (
        <Button
          icon="map-marker-multiple"
          label={t('trips.editor.stops')}
          onPress={() => navigation.navigate('Stops', params)}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
