import { documentSheet, PAGE } from '../../rules/document/html';

/** The PDF in base64. expo-print can only open a browser's print dialog, so pages are drawn as images. */
export async function renderPdf(document, logoUri) {
  // In the bundle so that it works offline, but too large to evaluate at start-up.
  const html2pdf = require('html2pdf.js/dist/html2pdf.bundle.min.js');
  const dataUri = await html2pdf()
    .set({
      margin: PAGE.margin,
      image: { type: 'jpeg', quality: 0.85 },
      html2canvas: { scale: 2, logging: false, ignoreElements: ({ id }) => id === 'root' },
      jsPDF: { unit: 'pt', format: 'letter' },
    })
    .from(documentSheet(document, logoUri))
    .outputPdf('datauristring');
  return dataUri.slice(dataUri.indexOf(',') + 1);
}
