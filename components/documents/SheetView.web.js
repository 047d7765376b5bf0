import { paint } from '../../styles/theme';

/** The document's own HTML, with nothing in it that can run. */
export function SheetView({ html, label }) {
  return <iframe title={label} srcDoc={html} sandbox="allow-same-origin" style={STYLE} />;
}

const STYLE = { flex: 1, minHeight: 0, width: '100%', border: 0, background: paint.paper };
