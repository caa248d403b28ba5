import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../shared/components/AppPressable';
import { AppText } from '../../../shared/components/AppText';
import type { ScreenProps } from '../../../shared/navigation/types';
import { sizes, spacing } from '../../../shared/theme';
import { useAccountEmail } from '../../../store/session/sessionStore';
import { RigForm } from '../components/RigForm';
import { useRigForm } from '../hooks/useRigForm';

/** The navigator replaces this screen with Trips once a rig is saved. */
export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation();
  const form = useRigForm();
  const email = useAccountEmail();
  const introduction = (
    <View>
      <AppText color="textSecondary">{t('rig.introduction')}</AppText>
      <AppPressable role="link" onPress={() => navigation.navigate('SignIn')} style={styles.link}>
        <AppText variant="label" color="textSecondary">
          {email === null ? t('rig.haveAccount') : t('account.onboarding.currentAccount', { email })}{' '}
          <AppText variant="labelStrong" color="accent">
            {t(email === null ? 'rig.signIn' : 'account.signIn.change')}
          </AppText>
        </AppText>
      </AppPressable>
    </View>
  );
  return <RigForm form={form} introduction={introduction} />;
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.target, alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -spacing.md },
});
