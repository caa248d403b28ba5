import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RigProfile } from '../../../shared/api/types';
import { AppPressable } from '../../../shared/components/AppPressable';
import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { cardStyles } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { formatRigDimensions } from '../../../shared/format/dimensions';
import { joinFacts } from '../../../shared/format/joinFacts';
import { colors, spacing } from '../../../shared/theme';
import { preventWrapping } from '../utils/preventWrapping';

export function RigCard({ rig }: { rig: RigProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, length, weight } = formatRigDimensions(rig, rig.units);
  const dimensions = joinFacts([height, length, weight]);
  const towingLabel = rig.isTowing && t('trips.list.towing');
  return (
    <AppPressable
      aria-label={t('trips.list.editRig', { name: rig.name, dimensions: joinFacts([dimensions, towingLabel]) })}
      onPress={() => navigation.navigate('RigProfile')}
      style={[cardStyles.card, styles.card]}
    >
      <Icon name="rv-truck" size={40} color="accent" />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="name" numberOfLines={2}>
            {rig.name}
          </AppText>
          {towingLabel && <Badge label={towingLabel} color="accent" />}
        </View>
        <AppText color="textSecondary">{preventWrapping(dimensions)}</AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, backgroundColor: colors.surfaceRaised, borderWidth: 0 },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
