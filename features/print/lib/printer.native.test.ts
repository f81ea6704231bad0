import ExponentPrint from 'expo-print/build/ExponentPrint';
import ExpoSharing from 'expo-sharing/build/ExpoSharing';

import { print, sharePdf } from './printer';

// Only the native modules are stood in for. Their answers follow the packages' Swift and Kotlin sources.
jest.mock('expo-print/build/ExponentPrint', () => ({ print: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing/build/ExpoSharing', () => ({ shareAsync: jest.fn() }));

const HTML = '<p>索引</p>';
const URI = 'file:///cache/Print/index.pdf';
const onFailure = jest.fn();

const coded = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.resetAllMocks();
  ExponentPrint.printToFileAsync.mockResolvedValue({ uri: URI, numberOfPages: 1 });
});

it('opens the print dialog and shares nothing', async () => {
  await print(HTML, onFailure);
  expect(ExponentPrint.print).toHaveBeenCalledWith(expect.objectContaining({ html: HTML }));
  expect(ExponentPrint.printToFileAsync).not.toHaveBeenCalled();
});

it('takes a dismissed dialog as no error', async () => {
  ExponentPrint.print.mockRejectedValue(coded('ERR_PRINT_INCOMPLETE'));
  await print(HTML, onFailure);
  expect(ExponentPrint.printToFileAsync).not.toHaveBeenCalled();
  expect(onFailure).not.toHaveBeenCalled();
});

it.each(['ERR_PRINTING_JOB_FAILED', 'ERR_PRINT_MANAGER_NOT_AVAILABLE'])('shares a PDF after %s', async (code) => {
  ExponentPrint.print.mockRejectedValue(coded(code));
  await print(HTML, onFailure);
  expect(ExponentPrint.printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: HTML }));
  expect(ExpoSharing.shareAsync).toHaveBeenCalledWith(URI, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(onFailure).not.toHaveBeenCalled();
});

it('does not wait for a share sheet that never answers', async () => {
  ExpoSharing.shareAsync.mockReturnValue(new Promise(() => {}));
  await sharePdf(HTML, onFailure);
  expect(ExpoSharing.shareAsync).toHaveBeenCalledTimes(1);
});

it.each([
  ['made', ExponentPrint.printToFileAsync, 'ERR_PDF_SAVING'],
  ['shared', ExpoSharing.shareAsync, 'ERR_SHARING_FAILED'],
])('reports a PDF that cannot be %s', async (_step, call, code) => {
  call.mockRejectedValue(coded(code));
  await sharePdf(HTML, onFailure);
  await new Promise(setImmediate);
  expect(onFailure).toHaveBeenCalledTimes(1);
});
