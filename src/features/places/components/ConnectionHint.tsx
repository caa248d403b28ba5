import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../shared/api/connection';
import { AppText } from '../../../shared/components/AppText';

/** Says why adding and removing are disabled while offline. */
export function ConnectionHint(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOffline() ? (
    <AppText variant="label" color="textSecondary" align="center">
      {t('places.trip.needsConnection')}
    </AppText>
  ) : null;
}
