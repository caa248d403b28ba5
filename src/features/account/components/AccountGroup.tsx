import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { useAccountEmail, useIsSessionExpired } from '../../../store/session/sessionStore';
import { SignOutRow } from './SignOutRow';
import { SyncStatusRows } from './SyncStatusRows';

export function AccountGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useAccountEmail();
  const isSessionExpired = useIsSessionExpired();
  return (
    <ListGroup title={t('account.settings.account')}>
      {email !== null && (
        <ListRow
          icon="account-circle-outline"
          label={t(isSessionExpired ? 'account.settings.sessionExpired' : 'account.settings.signedIn')}
          description={email}
        />
      )}
      {email === null || isSessionExpired ? (
        <ListRow
          icon="login"
          iconColor={isSessionExpired ? 'warning' : 'accent'}
          label={t(isSessionExpired ? 'account.signIn.againTitle' : 'account.signIn.title')}
          description={t(
            isSessionExpired ? 'account.settings.signInAgainDescription' : 'account.settings.signInDescription',
          )}
          onPress={() => navigation.navigate('SignIn')}
        />
      ) : (
        <SyncStatusRows />
      )}
      {email !== null && <SignOutRow />}
    </ListGroup>
  );
}
