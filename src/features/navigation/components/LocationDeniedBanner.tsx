import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { useServices } from '../../../shared/services';

export function LocationDeniedBanner({ purpose }: { purpose: 'navigation' | 'freeDrive' }): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  return (
    <Banner
      tone="warning"
      icon="crosshairs-off"
      title={t('navigation.location.title')}
      message={t(`navigation.location.${purpose}`)}
    >
      <Button variant="outlined" label={t('common.openSettings')} onPress={() => void location.openSettings()} />
    </Banner>
  );
}
