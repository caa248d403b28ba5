import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { Route, Trip } from '../../../shared/api/types';
import { useServices } from '../../../shared/services';
import type { ImagePageRendererHandle } from '../components/ImagePageRenderer';
import { buildBaseName, buildPageBaseName } from '../utils/fileName';
import { renderGpx } from '../utils/gpx';
import { splitIntoImagePages } from '../utils/imagePages';
import { renderSheetHtml } from '../utils/sheetHtml';
import type { DirectionsSheet } from '../utils/types';

type ExportFormat = 'print' | 'pdf' | 'image' | 'gpx';

export type SheetExport = UseMutationResult<void, Error, ExportFormat>;

interface ExportSource {
  trip: Trip;
  route: Route;
  sheet: DirectionsSheet;
  imageRendererRef: RefObject<ImagePageRendererHandle | null>;
}

export function useSheetExport({ trip, route, sheet, imageRendererRef }: ExportSource): SheetExport {
  const { documents } = useServices();
  const baseName = buildBaseName(sheet.title);

  const shareImages = async (): Promise<void> => {
    const dataUris = await imageRendererRef.current!.capturePages(splitIntoImagePages(sheet));
    await documents.shareImages(
      dataUris.map((pngDataUri, pageIndex) => ({
        pngDataUri,
        baseName: buildPageBaseName(baseName, pageIndex, dataUris.length),
      })),
    );
  };
  const exporters: Record<ExportFormat, () => Promise<void>> = {
    print: () => documents.printHtml({ html: renderSheetHtml(sheet), baseName }),
    pdf: () => documents.sharePdf({ html: renderSheetHtml(sheet), baseName }),
    image: shareImages,
    gpx: () => documents.shareGpx({ xml: renderGpx(trip, route), baseName }),
  };
  return useMutation({ mutationFn: (format: ExportFormat) => exporters[format]() });
}
