import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RectButton, type RectButtonProps } from 'react-native-gesture-handler';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Trip } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { cardStyles } from '../../../shared/components/Card';
import { Divider } from '../../../shared/components/Divider';
import { Icon } from '../../../shared/components/Icon';
import { colors, getTint, radii, sizes, spacing } from '../../../shared/theme';
import { getTripTitle } from '../../../shared/trip/tripTitle';
import { countReachedWaypoints } from '../../../shared/trip/waypoints';
import { TripCardSummary } from './TripCardSummary';

interface CardButtonProps extends RectButtonProps {
  contentStyle?: StyleProp<ViewStyle>;
}

/** A swipe cancels the press of a `RectButton`, unlike that of a `Pressable`. */
function CardButton({ contentStyle, children, ...buttonProps }: CardButtonProps): ReactElement {
  return (
    <RectButton
      accessible
      accessibilityRole="button"
      underlayColor={colors.text}
      rippleColor={colors.surfaceRaised}
      {...buttonProps}
    >
      <View style={contentStyle}>{children}</View>
    </RectButton>
  );
}

interface TripCardProps {
  trip: Trip;
  onRequestDelete: (trip: Trip) => void;
}

export const TripCard = memo(function TripCard({ trip, onRequestDelete }: TripCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = getTripTitle(trip);
  const nextWaypoint = trip.waypoints.at(Math.max(1, countReachedWaypoints(trip.waypoints)));

  const renderDeleteButton = (swipeable: SwipeableMethods): ReactElement => (
    <View style={styles.actions}>
      <CardButton
        accessibilityLabel={t('trips.list.deleteTrip', { title })}
        onPress={() => {
          swipeable.close();
          onRequestDelete(trip);
        }}
        style={styles.deleteButton}
        contentStyle={styles.deleteContent}
      >
        <Icon name="trash-can-outline" color="errorText" />
        <AppText variant="bodyStrong" color="errorText">
          {t('trips.list.delete')}
        </AppText>
      </CardButton>
    </View>
  );

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderDeleteButton(swipeable)}
      childrenContainerStyle={[cardStyles.card, styles.card]}
    >
      <CardButton
        accessibilityActions={[{ name: 'delete', label: t('trips.list.delete') }]}
        onAccessibilityAction={() => onRequestDelete(trip)}
        onLongPress={() => onRequestDelete(trip)}
        onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
      >
        <TripCardSummary trip={trip} />
      </CardButton>
      {trip.status === 'active' && (
        <>
          <Divider />
          <CardButton
            accessibilityLabel={t('trips.list.resumeTrip', { title })}
            onPress={() => navigation.navigate('RoutePreview', { tripId: trip.id })}
            contentStyle={styles.resumeContent}
          >
            <AppText color="textSecondary" numberOfLines={1} style={styles.nextStop}>
              {nextWaypoint && t('trips.list.nextStop', { name: nextWaypoint.name })}
            </AppText>
            <Icon name="play" size={22} color="accent" />
            <AppText variant="bodyStrong" color="accent">
              {t('trips.list.resume')}
            </AppText>
          </CardButton>
        </>
      )}
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  actions: { paddingLeft: spacing.sm },
  deleteButton: { flex: 1, backgroundColor: getTint('errorText'), borderRadius: radii.card },
  deleteContent: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  resumeContent: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  nextStop: { flex: 1 },
});
