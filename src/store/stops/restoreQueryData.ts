import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from '../../shared/api/queryClient';

/** Fills an empty query from storage, so that it has data while its request is in flight and after it fails. */
export async function restoreQueryData<Data>(
  queryKey: QueryKey,
  readSavedData: () => Promise<Data | null>,
): Promise<Data | undefined> {
  if (queryClient.getQueryData(queryKey) === undefined) {
    const savedData = await readSavedData();
    if (savedData !== null) {
      queryClient.setQueryData(queryKey, savedData, { updatedAt: 0 });
    }
  }
  return queryClient.getQueryData<Data>(queryKey);
}
