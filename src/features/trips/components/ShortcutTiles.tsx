import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../shared/components/AppPressable';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { cardStyles } from '../../../shared/components/Card';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { useServices } from '../../../shared/services';
import { sizes, spacing } from '../../../shared/theme';

interface TileProps {
  icon: IconName;
  label: string;
  disabledReason?: string;
  onPress: () => void;
}

function Tile({ icon, label, disabledReason, onPress }: TileProps): ReactElement {
  const isDisabled = disabledReason !== undefined;
  return (
    <AppPressable disabled={isDisabled} onPress={onPress} style={[cardStyles.card, styles.tile]}>
      <Icon name={icon} color={isDisabled ? 'outline' : 'accent'} />
      <View style={styles.text}>
        <AppText variant="name" color={isDisabled ? 'textMuted' : 'text'}>
          {label}
        </AppText>
        {isDisabled && (
          <AppText variant="label" color="textMuted">
            {disabledReason}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

export function ShortcutTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location } = useServices();
  const isLocationDenied = useLocationPermission().permission === 'denied';
  return (
    <View>
      <View style={styles.row}>
        <Tile icon="compass-outline" label={t('trips.list.explore')} onPress={() => navigation.navigate('Explore')} />
        <Tile
          icon="navigation-variant-outline"
          label={t('trips.list.freeDrive')}
          disabledReason={isLocationDenied ? t('trips.list.locationOff') : undefined}
          onPress={() => navigation.navigate('FreeDrive')}
        />
      </View>
      {isLocationDenied && (
        <Button variant="text" label={t('trips.list.enableLocation')} onPress={() => void location.openSettings()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  text: { flexShrink: 1 },
});
