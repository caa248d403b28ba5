import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

interface BackButtonProps {
  /** `close` for a modal screen. */
  kind?: 'back' | 'close';
  fill?: 'overlay' | 'surface';
}

export function BackButton({ kind = 'back', fill = 'surface' }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? 'arrow-left' : 'close'}
      accessibilityLabel={t(`common.${kind}`)}
      fill={fill}
      onPress={() => navigation.goBack()}
    />
  );
}
