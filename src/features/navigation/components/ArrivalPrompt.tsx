import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Divider } from '../../../shared/components/Divider';
import { Icon } from '../../../shared/components/Icon';
import { sizes } from '../../../shared/theme';
import { continueTrip } from '../guidance/guidanceActions';
import { hasNextLeg } from '../machine/progress';
import type { ArrivedState } from '../machine/types';
import { NextStopRow } from './NextStopRow';

export function ArrivalPrompt({ state, onEnd }: { state: ArrivedState; onEnd: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan, legIndex } = state;

  const startNextLeg = (): void => {
    if (!continueTrip()) {
      navigation.navigate('Paywall');
    }
  };

  return (
    <>
      <View style={styles.row}>
        <Icon name="check-circle" size={44} color="success" />
        <View style={styles.fill}>
          <AppText role="heading" variant="title">
            {t('navigation.arrival.title')}
          </AppText>
          <AppText variant="name" color="textSecondary" numberOfLines={2}>
            {plan.stops[legIndex].name}
          </AppText>
        </View>
      </View>
      <Divider />
      {hasNextLeg(state) ? (
        <>
          <NextStopRow stop={plan.stops[legIndex + 1]} travel={plan.route.legs[legIndex + 1]} />
          <View style={styles.row}>
            <Button variant="destructive" label={t('navigation.end.action')} onPress={onEnd} style={styles.button} />
            <Button
              label={t('navigation.arrival.continue')}
              onPress={startNextLeg}
              style={[styles.button, styles.fill]}
            />
          </View>
        </>
      ) : (
        <>
          <AppText align="center">{t('navigation.arrival.tripComplete')}</AppText>
          <Button label={t('navigation.end.action')} onPress={onEnd} style={styles.button} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  button: { minWidth: 104, minHeight: sizes.field },
});
