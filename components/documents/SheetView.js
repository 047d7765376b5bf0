import { WebView } from 'react-native-webview';

/** The document's own HTML, with nothing in it that can run. */
export function SheetView({ html, label }) {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
    />
  );
}
