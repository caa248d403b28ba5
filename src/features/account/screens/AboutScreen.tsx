import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { BackButton } from '../../../shared/components/BackButton';
import { Banner } from '../../../shared/components/Banner';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { OSM_COPYRIGHT_URL } from '../../../shared/map/AppMap';
import type { ScreenProps } from '../../../shared/navigation/types';
import { LegalLinks } from '../../billing/components/LegalLinks';
import { IconHeading } from '../components/IconHeading';

const SERVICE_CREDITS = [
  { service: 'weather', icon: 'weather-partly-cloudy' },
  { service: 'router', icon: 'directions' },
  { service: 'geocoder', icon: 'magnify' },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.about.title')} leading={<BackButton />}>
      <IconHeading icon="rv-truck" title={t('account.about.appName')} message={t('account.about.tagline')} />
      <Banner tone="warning" title={t('common.signageTitle')} message={t('common.signageMessage')} />
      <AppText color="textSecondary">{t('account.about.dataNotice')}</AppText>
      <ListGroup title={t('account.about.credits')}>
        <ListRow
          role="link"
          icon="map-outline"
          label={t('common.osmCredit')}
          description={t('account.about.osmDescription')}
          onPress={() => navigation.navigate('WebPage', { url: OSM_COPYRIGHT_URL, title: t('common.osmCredit') })}
        />
        {SERVICE_CREDITS.map(({ service, icon }) => (
          <ListRow
            key={service}
            icon={icon}
            label={t(`account.about.${service}`)}
            description={t(`account.about.${service}Description`)}
          />
        ))}
      </ListGroup>
      <LegalLinks />
    </Screen>
  );
}
