import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../../shared/components/BackButton';
import { Screen } from '../../../shared/components/Screen';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { FreeDriveView } from '../components/FreeDriveView';
import { LocationDeniedBanner } from '../components/LocationDeniedBanner';

export function FreeDriveScreen(): ReactElement {
  const { t } = useTranslation();
  const { permission, requestPermission } = useLocationPermission();
  useEffect(() => {
    if (permission === 'undetermined') {
      void requestPermission();
    }
  }, [permission, requestPermission]);

  if (permission === 'granted') {
    return <FreeDriveView />;
  }
  return (
    <Screen title={t('navigation.freeDrive.title')} leading={<BackButton kind="close" />}>
      {permission === 'denied' && <LocationDeniedBanner purpose="freeDrive" />}
    </Screen>
  );
}
