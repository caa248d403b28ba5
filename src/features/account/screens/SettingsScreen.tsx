import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../../shared/components/BackButton';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { formatRigDimensions } from '../../../shared/format/dimensions';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useRig } from '../../../store/rig/rigStore';
import { AccountGroup } from '../components/AccountGroup';
import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { PreferenceGroup } from '../components/PreferenceGroup';
import { SubscriptionGroup } from '../components/SubscriptionGroup';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const rig = useRig();
  return (
    <Screen title={t('account.settings.title')} leading={<BackButton />}>
      {rig && (
        <ListGroup>
          <ListRow
            aria-label={t('account.settings.editRig', { name: rig.name })}
            icon="rv-truck"
            iconColor="accent"
            label={rig.name}
            description={t('account.settings.rigSummary', formatRigDimensions(rig, rig.units))}
            onPress={() => navigation.navigate('RigProfile')}
          />
        </ListGroup>
      )}
      <PreferenceGroup />
      <SubscriptionGroup />
      <AccountGroup />
      <ListGroup>
        <ListRow
          icon="information-outline"
          label={t('account.about.link')}
          description={t('account.about.linkDescription')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <ListGroup>
        <DeleteAccountRow />
      </ListGroup>
    </Screen>
  );
}
