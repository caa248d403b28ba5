import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../../shared/components/BackButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';

/** Replaces a screen whose trip was deleted on another phone. */
export function MissingTrip({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title} leading={<BackButton />}>
      <EmptyState
        icon="map-marker-off"
        title={t('places.trip.deletedTitle')}
        message={t('places.trip.deletedMessage')}
        action={{ label: t('places.trip.showTrips'), onPress: () => navigation.dispatch(StackActions.popToTop()) }}
      />
    </Screen>
  );
}
