import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_MARGIN } from './page';

/** A4, in points. Android takes its margins from the page's CSS, and iOS from here. */
const PAPER = {
  width: 595,
  height: 842,
  margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
};

/** How iOS reports a dismissed print dialog. Android resolves as soon as its dialog opens. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** Resolves once the share sheet is asked for: iOS never answers if a chosen app is then cancelled. */
export async function sharePdf(html: string, onFailure: () => void): Promise<void> {
  await printToFileAsync({ html, ...PAPER }).then(
    ({ uri }) => void shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }).catch(onFailure),
    onFailure,
  );
}

/** Opens the system's print dialog, or shares a PDF if printing fails. */
export async function print(html: string, onFailure: () => void): Promise<void> {
  try {
    await printAsync({ html, ...PAPER });
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED) await sharePdf(html, onFailure);
  }
}
