import { documentSheet, footerOf, PAGE } from '../../rules/document/html';
import { FOOTER_STYLE } from '../../rules/document/style';

const PX_PER_PT = 96 / 72;
const WIDTH_PX = (PAGE.width - 2 * PAGE.margin) * PX_PER_PT;
const FOOTER_PT = 30;
// A little short, since a picture one pixel too tall would spill onto a page of its own.
const HEIGHT_PX = (PAGE.height - 2 * PAGE.margin) * PX_PER_PT - 2;

/** The sheet's blocks, each with its style and its place from the top of the sheet. */
async function measure(sheet) {
  const frame = window.document.createElement('div');
  frame.style.cssText = `position: fixed; top: 0; visibility: hidden; width: ${WIDTH_PX}px`;
  window.document.body.appendChild(frame).append(sheet);
  // A logo that cannot be read takes no room.
  await Promise.allSettled([...sheet.querySelectorAll('img')].map((logo) => logo.decode()));
  const blocks = [...sheet.querySelectorAll(':scope > :not(style)')].map((element) => {
    const { top, bottom } = element.getBoundingClientRect();
    const { breakBefore, breakInside, breakAfter, lineHeight } = getComputedStyle(element);
    const linePx = parseFloat(lineHeight);
    return { element, top, bottom, breakBefore, breakInside, breakAfter, linePx };
  });
  frame.remove();
  return blocks;
}

/** Where the sheet's style lets a page end. A paragraph keeps two lines on each side of a break. */
const breaksIn = (blocks) =>
  blocks.flatMap(({ element, top, bottom, breakBefore, breakInside, linePx }, index) => {
    const isTied = breakBefore === 'avoid' || blocks[index - 1]?.breakAfter === 'avoid';
    const isProse = element.tagName === 'P' && breakInside === 'auto';
    const lines = isProse ? Math.round((bottom - top) / linePx) : 0;
    const inside = Array.from({ length: lines - 3 }, (_, line) => top + (line + 2) * linePx);
    return isTied ? inside : [top, ...inside];
  });

/** A window on the sheet from `start` to `end`, holding only the blocks that show in it. */
function pageOf(sheet, blocks, start, end) {
  const page = sheet.cloneNode();
  page.style.cssText = `position: relative; overflow: hidden; height: ${end - start}px`;
  page.append(sheet.querySelector('style').cloneNode(true));
  for (const { element, top } of blocks.filter(
    (block) => block.bottom > start && block.top < end,
  )) {
    const copy = page.appendChild(element.cloneNode(true));
    copy.style.cssText = `position: absolute; left: 0; right: 0; top: ${top - start}px; margin-top: 0`;
  }
  return page;
}

/** The page with a line under it, in the room that is taken from the bottom margin. */
function withFooter(page, words) {
  const framed = window.document.createElement('div');
  framed.style.cssText = `position: relative; height: ${HEIGHT_PX + FOOTER_PT * PX_PER_PT}px`;
  const footer = Object.assign(window.document.createElement('div'), { textContent: words });
  footer.style.cssText = `position: absolute; left: 0; right: 0; bottom: 4px; ${FOOTER_STYLE}`;
  framed.append(page, footer);
  return framed;
}

// Each page is drawn by itself, since a browser leaves a canvas blank once it is too tall.
async function pagesOf(html) {
  const sheet = new DOMParser().parseFromString(html, 'text/html').querySelector('.sheet');
  const blocks = await measure(sheet);
  const length = blocks.at(-1).bottom;
  const breaks = [...breaksIn(blocks), length];
  const pages = [];
  for (let start = 0, end; start < length; start = end) {
    end = breaks.findLast((at) => at > start && at <= start + HEIGHT_PX) ?? start + HEIGHT_PX;
    pages.push(pageOf(sheet, blocks, start, end));
  }
  return pages;
}

/** The PDF in base64. expo-print can only open a browser's print dialog, so pages are drawn as images. */
export async function renderPdf(document, logoUri) {
  // In the bundle so that it works offline, but too large to evaluate at start-up.
  const html2pdf = require('html2pdf.js/src').default;
  const maker = html2pdf().set({
    margin: [PAGE.margin, PAGE.margin, PAGE.margin - FOOTER_PT, PAGE.margin],
    image: { type: 'jpeg', quality: 0.85 },
    html2canvas: { scale: 2, logging: false, ignoreElements: ({ id }) => id === 'root' },
    jsPDF: { unit: 'pt', format: 'letter' },
    pagebreak: { mode: [] },
  });
  let pdf = null;
  const pages = await pagesOf(documentSheet(document, logoUri));
  for (const [index, sheet] of pages.entries()) {
    const footer = `${footerOf(document)}${index + 1} of ${pages.length}`;
    const page = index > 0 ? withFooter(sheet, footer) : sheet;
    pdf?.addPage();
    pdf = await maker.from(page).toContainer().toCanvas().toPdf().get('pdf');
  }
  const dataUri = pdf.output('datauristring');
  return dataUri.slice(dataUri.indexOf(',') + 1);
}
