/** A browser shares by downloading. */
export async function sharePdf(fileName, base64) {
  const link = document.createElement('a');
  link.href = `data:application/pdf;base64,${base64}`;
  link.download = fileName;
  link.click();
}
