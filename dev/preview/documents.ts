import type { DocumentService } from '../../src/shared/services/device';

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** Opens the browser's print dialog, which can also save a PDF. */
async function printHtml({ html }: { html: string }): Promise<void> {
  document.querySelector('#print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: 'print-frame', srcdoc: html, hidden: true });
  frame.onload = (): void => frame.contentWindow?.print();
  document.body.append(frame);
}

export const previewDocuments: DocumentService = {
  printHtml,
  sharePdf: printHtml,
  shareImages: async (images) =>
    images.forEach(({ pngDataUri, baseName }) => downloadFile(pngDataUri, `${baseName}.png`)),
  shareGpx: async ({ xml, baseName }) =>
    downloadFile(URL.createObjectURL(new Blob([xml], { type: 'application/gpx+xml' })), `${baseName}.gpx`),
};
