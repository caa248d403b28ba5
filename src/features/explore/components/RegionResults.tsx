import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GeocodeResult } from '../../../shared/api/types';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import type { GeocodeSearch } from '../../../store/geocoding';

interface RegionResultsProps {
  text: string;
  geocodeSearch: GeocodeSearch;
  /** Selects the first result as soon as the results of `text` have loaded. */
  isSubmitted: boolean;
  onSelect: (result: GeocodeResult) => void;
}

export function RegionResults({ text, geocodeSearch, isSubmitted, onSelect }: RegionResultsProps): ReactElement {
  const { t } = useTranslation();
  const { results, isSearching, error, retry } = geocodeSearch;

  const submittedResult = isSubmitted && !isSearching ? results?.[0] : undefined;
  const selectSubmittedResult = useEffectEvent(onSelect);
  useEffect(() => {
    if (submittedResult) {
      selectSubmittedResult(submittedResult);
    }
  }, [submittedResult]);

  return (
    <>
      {error && <ErrorCard title={t('explore.search.failed')} error={error} onRetry={retry} />}
      {results?.length === 0 && !isSearching && (
        <EmptyState
          icon="map-search-outline"
          title={t('explore.search.emptyTitle')}
          message={t('explore.search.emptyMessage', { text })}
        />
      )}
      {results !== undefined && results.length > 0 && (
        <ListGroup>
          {results.map((result, resultIndex) => (
            <ListRow
              key={resultIndex}
              icon={result.kind === 'region' ? 'map-outline' : 'city-variant-outline'}
              label={result.name}
              description={result.description ?? undefined}
              onPress={() => onSelect(result)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
