import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { PlaceDetail } from '../../../shared/api/types';
import { colors, radii, spacing } from '../../../shared/theme';

/** A photo that fails to load is removed, and no photos take no space. */
export function PhotoStrip({ place }: { place: PlaceDetail }): ReactElement | null {
  const { t } = useTranslation();
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const urls = place.photoRefs.filter((url) => !failedUrls.includes(url));
  if (urls.length === 0) {
    return null;
  }
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
      {urls.map((url, index) => (
        <Image
          key={url}
          accessible
          accessibilityLabel={t('places.detail.photo', { number: index + 1, name: place.name })}
          source={url}
          style={styles.photo}
          onError={() => setFailedUrls((previousUrls) => [...previousUrls, url])}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, gap: spacing.sm },
  photo: { flexGrow: 1, width: 180, height: 120, backgroundColor: colors.surface, borderRadius: radii.control },
});
