import { isPhoneBrowser } from './phoneBrowser';

function download(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

// A computer downloads, since its share sheet has no way to save a file.
async function shareFile(fileName, content, type) {
  const file = new File([content], fileName, { type });
  if (!isPhoneBrowser() || !navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ files: [file] }).catch((error) => {
    // Closing the sheet is an AbortError. A browser refuses to open it if the tap was too long ago.
    if (error.name !== 'AbortError') download(file);
  });
}

export const sharePdf = (fileName, base64) =>
  shareFile(
    fileName,
    Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
    'application/pdf',
  );

export const shareText = shareFile;
