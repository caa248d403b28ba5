import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../api/ApiError';
import { Banner } from './Banner';
import { Button } from './Button';

interface ErrorCardProps {
  /** What failed, such as "We couldn't load stops". The cause comes from `error`. */
  title: string;
  error: unknown;
  onRetry?: () => void;
}

export function ErrorCard({ title, error, onRetry }: ErrorCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner tone="error" title={title} message={describeError(error)}>
      {onRetry && <Button variant="outlined" icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />}
    </Banner>
  );
}
