const FONTS = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

export const FOOTER_STYLE = `font: 12px/1.2 ${FONTS}; color: #475569; text-align: center;`;

// Sizes are in em, so that the preview is the same sheet at a size that reads on a phone.
// A page may end inside prose, or between any two blocks that do not ask to stay together.
export const DOCUMENT_CSS = `
.sheet { font: 14px/1.5 ${FONTS}; color: #0F172A;
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.sheet.on-phone { font-size: 17px; padding: 16px; }
.sheet * { box-sizing: border-box; }
.sheet p, .sheet h1, .sheet h2 { margin: 0; break-inside: avoid; }
.sheet p.prose { unicode-bidi: plaintext; break-inside: auto; orphans: 2; widows: 2; }
.sheet h1 { font-size: 1.45em; line-height: 1.25; color: #1E3A6E; margin-bottom: 0.15em; }
.sheet h2 { font-size: 1em; color: #1E3A6E; text-transform: uppercase; padding: 1em 0 0.2em;
  margin-bottom: 0.45em; border-bottom: 1px solid #CBD5E1; break-after: avoid; }
.sheet img { display: block; max-width: 240px; max-height: 96px; margin-bottom: 0.7em; }
.sheet .columns { display: flex; flex-wrap: wrap; column-gap: 2.5em; }
.sheet .columns > * { flex: 1 1 14em; min-width: 0; }
.sheet .masthead { row-gap: 1em; padding-bottom: 1.2em; border-bottom: 4px solid #1E3A6E; }
.sheet .masthead .business { flex-grow: 6; color: #475569; }
.sheet .title .label { white-space: nowrap; }
.sheet .title { font-size: 1.75em; font-weight: 700; line-height: 1.2; color: #1E3A6E; margin-bottom: 0.3em; }
.sheet .name { font-size: 1.15em; font-weight: 700; }
.sheet h2 + .name, .sheet .note { break-after: avoid; }
.sheet .row { display: flex; flex-wrap: wrap; column-gap: 1em; }
.sheet .row span:first-child { flex: 1 1 4em; }
.sheet .row span:last-child { margin-left: auto; font-weight: 700; }
.sheet .charge { margin-top: 0.4em; padding-top: 0.4em; border-top: 1px solid #E4E8EE; font-weight: 700; }
.sheet .charge, .sheet .detail { padding-right: 14px; }
.sheet h2 + .charge { margin-top: 0; padding-top: 0; border-top: 0; }
.sheet .detail, .sheet .note { color: #475569; }
.sheet .option span:first-child { flex-basis: 11em; padding-left: 1.6em; }
.sheet .option span:first-child::before { content: ''; display: inline-block; width: 0.9em; height: 0.9em;
  margin: 0 0.7em 0 -1.6em; box-sizing: border-box; border: 1px solid #0F172A; vertical-align: -0.15em; }
.sheet .option + .detail { padding-left: 1.6em; }
.sheet .option + .detail span:first-child { flex-basis: 14em; }
.sheet .option + .detail span:last-child { font-weight: 400; }
.sheet .end { margin: 0.5em 0; border-top: 1px solid #CBD5E1; }
.sheet p.sum { max-width: 350px; margin-left: auto; padding: 0.25em 14px; }
.sheet .charge + .detail, .sheet .end, .sheet .sum, .sheet .signature { break-before: avoid; }
.sheet .payment + .payment { break-before: auto; }
.sheet .total, .sheet .deposit { font-weight: 700; }
.sheet p.bottom { margin-top: 0.3em; padding: 0.45em 14px; border-radius: 8px; font-size: 1.4em;
  font-weight: 700; background: #1E3A6E; color: #FFFFFF; }
.sheet p.paid { margin-top: 0.6em; border-radius: 8px; font-weight: 700; text-align: center;
  background: #E3FCEC; color: #065F46; }
.sheet p.deposit { margin-top: 0.3em; }
.sheet .terms { color: #475569; }
.sheet .signature { display: flex; column-gap: 2.5em; padding-top: 3.5em; break-inside: avoid; }
.sheet .signature p { flex: 1; border-top: 1px solid #0F172A; }
.sheet .signature p:first-child { flex: 2; }
`;
