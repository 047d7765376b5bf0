import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { documentHtml, PAGE } from '../../rules/document/html';

const { width, height, margin } = PAGE;

/** The PDF in base64. Android takes its margins from the page's CSS, and iOS from the option. */
export async function renderPdf(document, logoUri) {
  const { uri, base64 } = await printToFileAsync({
    html: documentHtml(document, logoUri),
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise print at the phone's own text size.
    textZoom: 100,
    base64: true,
  });
  new File(uri).delete();
  return base64;
}
