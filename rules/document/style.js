// Sizes are in em, so that the preview is the same sheet at a size that reads on a phone.
export const DOCUMENT_CSS = `
.sheet { font: 14px/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; color: #0F172A;
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.sheet.on-phone { font-size: 17px; padding: 16px; }
.sheet * { box-sizing: border-box; }
.sheet p, .sheet h1, .sheet h2 { margin: 0; break-inside: avoid; }
.sheet h1 { font-size: 1.45em; line-height: 1.25; color: #1E3A6E; margin-bottom: 0.15em; }
.sheet h2 { font-size: 1em; color: #1E3A6E; text-transform: uppercase; padding-bottom: 0.2em;
  margin-bottom: 0.45em; border-bottom: 1px solid #CBD5E1; break-after: avoid; }
.sheet img { display: block; max-width: 240px; max-height: 96px; margin-bottom: 0.7em; }
.sheet .columns { display: flex; flex-wrap: wrap; column-gap: 2.5em; }
.sheet .columns > * { flex: 1 1 14em; min-width: 0; }
.sheet .masthead { row-gap: 1em; padding-bottom: 1.2em; border-bottom: 4px solid #1E3A6E; }
.sheet .masthead .business { flex-grow: 6; color: #475569; }
.sheet .title { font-size: 1.75em; font-weight: 700; line-height: 1.2; color: #1E3A6E; margin-bottom: 0.3em; }
.sheet .block, .sheet .totals { padding-top: 1.6em; }
.sheet .name { font-size: 1.15em; font-weight: 700; }
.sheet .row { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 1em; }
.sheet .row span:last-child { font-weight: 700; }
.sheet .facts { margin-top: 0.7em; }
.sheet .facts .row { padding: 0.4em 0; border-top: 1px solid #E4E8EE; }
.sheet .totals { max-width: 22em; margin-left: auto; break-inside: avoid; }
.sheet .totals p { padding: 0.35em 14px; }
.sheet .totals .total { margin-top: 0.3em; padding: 0.5em 14px; border-radius: 8px; font-size: 1.4em;
  font-weight: 700; background: #1E3A6E; color: #FFFFFF; }
.sheet .paid { margin-top: 0.6em; border-radius: 8px; font-weight: 700; text-align: center;
  background: #E3FCEC; color: #065F46; }
.sheet .terms { color: #475569; }
`;
