// A logo keeps its transparency; a photo only needs to be small. Sizes are in pixels.
const PICTURES = {
  logo: { extension: 'png', maxWidth: 720, maxHeight: 288 },
  photo: { extension: 'jpg', maxWidth: 1600, maxHeight: 1600 },
};

export const fileNameOf = (kind, id) => `${id}.${PICTURES[kind].extension}`;

/** The size that fits the picture's box, never larger than it came. */
export function fittedSize(kind, { width, height }) {
  const { maxWidth, maxHeight } = PICTURES[kind];
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
