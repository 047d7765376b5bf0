// Reads PDFs with Poppler.
import { execFileSync } from 'node:child_process';

const poppler = (tool, args, pdf) => execFileSync(tool, args, { input: pdf, maxBuffer: 50e6 });

export const pdfText = (pdf) => poppler('pdftotext', ['-layout', '-', '-'], pdf).toString();

export function pdfInfo(pdf) {
  const info = poppler('pdfinfo', ['-'], pdf).toString();
  return {
    pages: Number(/Pages: +(\d+)/.exec(info)[1]),
    size: /Page size: +(\d+ x \d+)/.exec(info)[1],
  };
}

/** The first page at 72 dots an inch, as a PPM image. */
export const firstPage = (pdf) => poppler('pdftoppm', ['-r', '72', '-f', '1', '-l', '1', '-'], pdf);

/** For each page, the share of its dots that have ink. It reads pages that are only pictures. */
export const inkByPage = (pdf) =>
  poppler('pdftoppm', ['-gray', '-r', '36', '-'], pdf)
    .toString('latin1')
    .split(/P5\s306\s396\s255\s/)
    .slice(1)
    .map((dots) => dots.replace(/[\xf0-\xff]/g, '').length / dots.length);

/** The box, in points, around the pure red of a test logo. Null if the page has none. */
export function redBox(pdf) {
  const image = firstPage(pdf);
  const [header, width] = /^P6\s(\d+)\s\d+\s255\s/.exec(image.toString('latin1', 0, 30));
  const [xs, ys] = [new Set(), new Set()];
  for (let at = header.length, dot = 0; at < image.length; at += 3, dot += 1) {
    if (image[at] < 190 || image[at + 1] > 60 || image[at + 2] > 60) continue;
    xs.add(dot % width);
    ys.add(Math.floor(dot / width));
  }
  const span = (values) => Math.max(...values) - Math.min(...values) + 1;
  return xs.size > 0 ? { width: span(xs), height: span(ys) } : null;
}
