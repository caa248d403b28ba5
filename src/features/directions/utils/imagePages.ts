import { t } from '../../../i18n';
import { buildCreditRow } from './directionsSheet';
import type { DirectionsSheet, SheetRow } from './types';

export const IMAGE_PAGE_WIDTH = 540;
/** With its footer, a page is a bitmap of at most about 1,620 × 4,096 px at 3 px per point. */
const MAX_CONTENT_HEIGHT = 1200;
const CHARACTERS_PER_LINE = 40;
const LINE_HEIGHT = 23;
const MIN_LINE_COUNT = 2;
const ROW_PADDING = 18;

function estimateHeight(rows: SheetRow[]): number {
  return rows.reduce((height, { text, details }) => {
    const lineCount = [text, ...details].reduce((sum, line) => sum + Math.ceil(line.length / CHARACTERS_PER_LINE), 0);
    return height + Math.max(MIN_LINE_COUNT, lineCount) * LINE_HEIGHT + ROW_PADDING;
  }, 0);
}

/** Groups the rows that share a page: a heading with the next row, and a stop or warning with its step. */
function groupRows(rows: SheetRow[]): SheetRow[][] {
  const groups: SheetRow[][] = [];
  rows.forEach((row, rowIndex) => {
    const previousKind = rows[rowIndex - 1]?.kind;
    const isStepWarning = row.kind === 'warning' && groups.at(-1)?.some(({ step }) => step);
    if (row.kind === 'stop' || isStepWarning || previousKind === 'section' || previousKind === 'leg') {
      groups[groups.length - 1].push(row);
    } else {
      groups.push([row]);
    }
  });
  return groups;
}

/** An image can be forwarded alone, so each page ends with the credit, the title and its number. */
export function splitIntoImagePages(sheet: DirectionsSheet): SheetRow[][] {
  const pages: SheetRow[][] = [];
  for (const group of groupRows(sheet.rows.filter((row) => row.kind !== 'credit'))) {
    const lastPage = pages.at(-1);
    if (lastPage && estimateHeight([...lastPage, ...group]) <= MAX_CONTENT_HEIGHT) {
      lastPage.push(...group);
    } else {
      pages.push(group);
    }
  }
  return pages.map((rows, pageIndex) => {
    const pageLabel = t('directions.pageLabel', {
      title: sheet.title,
      pageNumber: pageIndex + 1,
      pageCount: pages.length,
    });
    return [...rows, { ...buildCreditRow(), details: [pageLabel] }];
  });
}
