import { Linking, Platform } from 'react-native';
import { t } from '../../../i18n';
import { showToast } from '../../../shared/toast';

const SUBSCRIPTIONS_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

/** Only the app store can change or cancel a subscription. */
export function openSubscriptions(): void {
  Linking.openURL(SUBSCRIPTIONS_URL).catch(() => showToast({ message: t('account.subscription.openFailed') }));
}
