// A browser shares by downloading.
function download(fileName, href) {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export const sharePdf = async (fileName, base64) =>
  download(fileName, `data:application/pdf;base64,${base64}`);

export const shareText = async (fileName, text, mimeType) =>
  download(fileName, URL.createObjectURL(new Blob([text], { type: mimeType })));
