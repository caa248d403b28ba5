import { t } from '../../../i18n';

const MAX_TITLE_LENGTH = 60;

/** A file name without extension. It has only ASCII letters, digits and hyphens, so it is also safe in a file URL. */
export function buildBaseName(tripTitle: string): string {
  const unaccentedTitle = tripTitle.normalize('NFD').replace(/[\u0300-\u036F'’]/g, '');
  const words = unaccentedTitle.slice(0, MAX_TITLE_LENGTH).match(/[A-Za-z0-9]+/g) ?? [];
  return [t('directions.title'), ...words].join('-');
}

/** Zero-pads the page number so that the files sort in page order. */
export function buildPageBaseName(baseName: string, pageIndex: number, pageCount: number): string {
  return pageCount === 1 ? baseName : `${baseName}-${String(pageIndex + 1).padStart(String(pageCount).length, '0')}`;
}
