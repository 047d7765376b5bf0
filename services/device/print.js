import { printToFileAsync } from 'expo-print';
import pLimit from 'p-limit';
import { documentHtml, PAGE } from '../../rules/document/html';
import { Refusal } from '../../rules/refusal';
import { discardFile } from './cache';

const { width, height, margin } = PAGE;
export const PRINT_PATIENCE_MS = 30_000;

// On Android a print that overlaps another may never answer.
const inTurn = pLimit(1);

// Android takes its margins from the page's CSS, and iOS from the option. WebKit reads the CSS too
// and may add it, unless it says auto, which leaves the margins to the option.
const withOneMargin = (html) =>
  process.env.EXPO_OS === 'ios'
    ? html.replace('</head>', '<style>@page { margin: auto; }</style></head>')
    : html;

async function print(html) {
  const { uri, base64 } = await printToFileAsync({
    html: withOneMargin(html),
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise print at the phone's own text size.
    textZoom: 100,
    base64: true,
  });
  discardFile(uri);
  return base64;
}

// expo-print has no way to cancel, and no answer when its web view dies or fails to lay out.
function printInTime(html) {
  let timer;
  return new Promise((resolve, reject) => {
    const late = () => reject(new Refusal('The PDF took too long to make. Try again.'));
    timer = setTimeout(late, PRINT_PATIENCE_MS);
    print(html).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

/** The PDF in base64. */
export const renderPdf = (document, logoUri) =>
  inTurn(() => printInTime(documentHtml(document, logoUri)));
