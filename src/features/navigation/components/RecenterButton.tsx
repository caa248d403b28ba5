import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { sizes } from '../../../shared/theme';

export function RecenterButton({ isFollowing, onPress }: { isFollowing: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
      color={isFollowing ? 'text' : 'accent'}
      accessibilityLabel={t('navigation.map.recenter')}
      fill="overlay"
      size={sizes.button}
      onPress={onPress}
    />
  );
}
