import { File, Paths } from 'expo-file-system';
import pLimit from 'p-limit';
import { generatePDF } from 'react-native-html-to-pdf';
import Print from 'react-native-print';
import Share, { type ShareOptions } from 'react-native-share';
import type { DocumentService } from '../shared/services/device';

/** US Letter, in points. iOS ignores the HTML's `@page` rule, and its default background is grey. */
const PDF_PAGE = { width: 612, height: 792, padding: 43, bgColor: '#FFFFFF' };
const TEMPORARY_PDF_NAME = 'pdf-export';

// Android rejects a conversion while another is running.
const runExclusively = pLimit(1);

/** Returns the path, without a scheme, of a temporary file. */
async function createPdf(html: string): Promise<string> {
  const { filePath } = await runExclusively(() => generatePDF({ html, fileName: TEMPORARY_PDF_NAME, ...PDF_PAGE }));
  return filePath;
}

/** Android's share provider serves only the internal cache directory. */
function getShareableFile(fileName: string): File {
  return new File(Paths.cache, fileName);
}

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false, useInternalStorage: true });
}

export const documents: DocumentService = {
  sharePdf: async ({ html, baseName }) => {
    const file = getShareableFile(`${baseName}.pdf`);
    // Android appends random digits to the name of the generated file.
    await new File(`file://${await createPdf(html)}`).move(file, { overwrite: true });
    await openShareSheet({ url: file.uri, type: 'application/pdf' });
  },

  printHtml: async ({ html, baseName }) => {
    await Print.print({ filePath: await createPdf(html), jobName: baseName });
  },

  shareImages: (images) =>
    openShareSheet({
      urls: images.map(({ pngDataUri }) => pngDataUri),
      filenames: images.map(({ baseName }) => `${baseName}.png`),
      type: 'image/png',
    }),

  shareGpx: async ({ xml, baseName }) => {
    const file = getShareableFile(`${baseName}.gpx`);
    file.write(xml);
    await openShareSheet({ url: file.uri, type: 'application/gpx+xml' });
  },
};
