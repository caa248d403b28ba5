import { generatePDF } from 'react-native-html-to-pdf';
import Print from 'react-native-print';
import Share from 'react-native-share';
import { documents } from './documents';

const mockFiles = new Map();

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-print', () => ({ print: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    write(content) {
      mockFiles.set(this.uri, content);
    }
    async move(destination) {
      destination.write(mockFiles.get(this.uri));
    }
  },
}));

const SHEET = { html: '<h1>Denver to Moab</h1>', baseName: 'Moab' };

function getSharedFile() {
  const { url } = Share.open.mock.lastCall[0];
  return { url, content: mockFiles.get(url) };
}

beforeEach(() => {
  jest.resetAllMocks();
  let isConverting = false;
  generatePDF.mockImplementation(async ({ html }) => {
    if (isConverting) {
      throw new Error('conversion in progress');
    }
    isConverting = true;
    await new Promise(setImmediate);
    isConverting = false;
    mockFiles.set('file:///cache/export123.pdf', `PDF of ${html}`);
    return { filePath: '/cache/export123.pdf' };
  });
});

test('a PDF is shared from the cache under its own name', async () => {
  await documents.sharePdf(SHEET);

  expect(getSharedFile()).toEqual({ url: 'file:///cache/Moab.pdf', content: `PDF of ${SHEET.html}` });
});

test('a GPX file is shared from the cache under its own name', async () => {
  await documents.shareGpx({ xml: '<gpx/>', baseName: 'Moab' });

  expect(getSharedFile()).toEqual({ url: 'file:///cache/Moab.gpx', content: '<gpx/>' });
});

test('images are shared as named files in internal storage', async () => {
  await documents.shareImages([{ pngDataUri: 'data:image/png;base64,AA==', baseName: 'Moab 1' }]);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    urls: ['data:image/png;base64,AA=='],
    filenames: ['Moab 1.png'],
    useInternalStorage: true,
  });
});

test('a cancelled share sheet resolves', async () => {
  Share.open.mockImplementation(
    ({ failOnCancel = true }) => failOnCancel && Promise.reject(new Error('User did not share')),
  );

  await expect(documents.sharePdf(SHEET)).resolves.toBeUndefined();
});

test('the printer gets a path without a scheme', async () => {
  await documents.printHtml(SHEET);

  expect(Print.print).toHaveBeenCalledWith({ filePath: '/cache/export123.pdf', jobName: 'Moab' });
});

test('concurrent conversions run one at a time', async () => {
  await Promise.all([documents.sharePdf(SHEET), documents.printHtml(SHEET)]);

  expect(generatePDF).toHaveBeenCalledTimes(2);
});
