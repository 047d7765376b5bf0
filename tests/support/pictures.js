/** A picture of blue lettering on red, or on nothing, as a file to upload. */
export async function drawPicture(
  page,
  { width, height, type = 'png', transparent = false, noisy = false },
) {
  const dataUri = await page.evaluate(
    (wanted) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: wanted.width,
        height: wanted.height,
      });
      const pen = canvas.getContext('2d');
      pen.fillStyle = '#E00000';
      if (wanted.transparent)
        pen.fillRect(0, wanted.height * 0.7, wanted.width, wanted.height * 0.3);
      else pen.fillRect(0, 0, wanted.width, wanted.height);
      // Cells of every colour, which compress worse than any real photo.
      for (let n = 0, seed = 1; wanted.noisy && n < (wanted.width * wanted.height) / 400; n += 1) {
        seed = (seed * 48_271) % 2_147_483_647;
        pen.fillStyle = `#${(seed % 0x1000000).toString(16).padStart(6, '0')}`;
        pen.fillRect((n * 20) % wanted.width, Math.floor((n * 20) / wanted.width) * 20, 20, 20);
      }
      pen.fillStyle = '#0040C0';
      pen.font = `bold ${Math.min(wanted.width / 3.2, wanted.height * 0.6)}px sans-serif`;
      pen.fillText('LOGO', wanted.width * 0.03, wanted.height * 0.6);
      return canvas.toDataURL(`image/${wanted.type}`);
    },
    { width, height, type, transparent, noisy },
  );
  return {
    name: `picture.${type}`,
    mimeType: `image/${type}`,
    buffer: Buffer.from(dataUri.split(',')[1], 'base64'),
  };
}
