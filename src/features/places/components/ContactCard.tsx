import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { PlaceDetail, PlaceSummary } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { showToast } from '../../../shared/toast';
import { buildPhoneUrl, formatPhone, parseWebHost } from '../utils/contactLinks';

function ActionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="bodyStrong" color="accent">
      {children}
    </AppText>
  );
}

function PhoneRow({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const values = { phone: formatPhone(phone) };
  const startCall = (): void => {
    Linking.openURL(buildPhoneUrl(phone)).catch(() => showToast({ message: t('places.detail.callFailed', values) }));
  };
  return (
    <ListRow
      icon="phone-outline"
      label={values.phone}
      aria-label={t('places.detail.callLabel', values)}
      trailing={<ActionLabel>{t('places.detail.call')}</ActionLabel>}
      onPress={startCall}
    />
  );
}

/** Without `detail`, it shows the phone number that the saved list has. */
export function ContactCard({ place, detail }: { place: PlaceSummary; detail?: PlaceDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phone = detail?.phone ?? place.phone;
  const hours = detail?.hours?.join('\n');
  const url = detail?.website ?? '';
  const host = parseWebHost(url);
  if (!detail && !phone) {
    return null;
  }
  return (
    <ListGroup>
      {hours ? <ListRow icon="clock-outline" label={hours} /> : null}
      {detail?.maxStay ? (
        <ListRow icon="calendar-range" label={t('places.detail.maxStay', { maxStay: detail.maxStay })} />
      ) : null}
      {phone ? <PhoneRow phone={phone} /> : null}
      {host !== null && (
        <ListRow
          icon="web"
          label={host}
          aria-label={t('places.detail.openLabel', { host })}
          trailing={<ActionLabel>{t('places.detail.open')}</ActionLabel>}
          onPress={() => navigation.navigate('WebPage', { url, title: place.name })}
        />
      )}
      {!hours && !phone && !host && (
        <ListRow icon="phone-off-outline" label={t('places.detail.noContact')} labelColor="textSecondary" />
      )}
    </ListGroup>
  );
}
