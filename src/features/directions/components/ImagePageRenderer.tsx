import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { paperColors, spacing } from '../../../shared/theme';
import { IMAGE_PAGE_WIDTH } from '../utils/imagePages';
import type { SheetRow } from '../utils/types';
import { SheetRowView } from './SheetRowView';

export interface ImagePageRendererHandle {
  /** Resolves with one PNG data URI per page. */
  capturePages(pages: SheetRow[][]): Promise<string[]>;
}

interface MountedPage {
  pageIndex: number;
  rows: SheetRow[];
  onLayout: () => void;
}

/** Mounts and captures one page at a time, which bounds memory use. Render it behind an opaque view. */
export function ImagePageRenderer({ ref }: { ref: Ref<ImagePageRendererHandle> }): ReactElement | null {
  const pageRef = useRef<View>(null);
  const [page, setPage] = useState<MountedPage | null>(null);

  const capturePages = async (pages: SheetRow[][]): Promise<string[]> => {
    const dataUris: string[] = [];
    for (const [pageIndex, rows] of pages.entries()) {
      // The native views are mounted in the frame after the layout event.
      await new Promise((resolve) => setPage({ pageIndex, rows, onLayout: () => requestAnimationFrame(resolve) }));
      // The default iOS strategy can return a blank image for a view that is larger than the screen.
      dataUris.push(await captureRef(pageRef, { format: 'png', result: 'data-uri', useRenderInContext: true }));
    }
    return dataUris;
  };
  useImperativeHandle(ref, () => ({ capturePages: (pages) => capturePages(pages).finally(() => setPage(null)) }));

  if (page === null) {
    return null;
  }
  return (
    <View
      key={page.pageIndex}
      ref={pageRef}
      aria-hidden
      collapsable={false}
      onLayout={page.onLayout}
      style={styles.page}
    >
      {page.rows.map((row, rowIndex) => (
        <SheetRowView key={rowIndex} row={row} allowFontScaling={false} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', width: IMAGE_PAGE_WIDTH, padding: spacing.lg, backgroundColor: paperColors.background },
});
