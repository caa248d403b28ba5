import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../shared/components/Icon';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import type { Entitlement } from '../../../shared/services/billing';
import { useEntitlement, useIsPro } from '../../../store/entitlement/entitlementStore';
import { openSubscriptions } from '../utils/openSubscriptions';

function ProRow({
  entitlement: { plan, trialEndsAt, expiresAt, checkedAt },
}: {
  entitlement: Entitlement;
}): ReactElement {
  const { t } = useTranslation();
  const isTrial = trialEndsAt !== null && Date.parse(trialEndsAt) > Date.parse(checkedAt);
  const endsAt = isTrial ? trialEndsAt : expiresAt;
  const periodKey = isTrial ? 'account.subscription.trialEnds' : 'account.subscription.paidUntil';
  return (
    <ListRow
      icon="crown"
      iconColor="pro"
      label={t('billing.productName')}
      value={plan === null ? undefined : t(`billing.plans.${plan}.name`)}
      description={endsAt === null ? undefined : t(periodKey, { date: format(endsAt, 'PP') })}
    />
  );
}

export function SubscriptionGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const entitlement = useEntitlement();
  return (
    <ListGroup title={t('account.subscription.title')}>
      {isPro && entitlement ? (
        <ProRow entitlement={entitlement} />
      ) : (
        <ListRow
          icon="crown"
          iconColor="pro"
          label={t('account.subscription.upgrade')}
          description={t('account.subscription.upgradeDescription')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <ListRow
        role="link"
        icon="credit-card-outline"
        label={t('account.subscription.manage')}
        trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
        onPress={openSubscriptions}
      />
    </ListGroup>
  );
}
