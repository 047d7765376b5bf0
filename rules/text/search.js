const MAX_WORDS = 8;

/** Text as search compares it: "Peña's" and "PENAS" are the same. */
const fold = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.,#()+-]/g, '')
    .toLowerCase();

export const searchWords = (text) => fold(text).split(/\s+/).filter(Boolean).slice(0, MAX_WORDS);

export const searchText = (...parts) => fold(parts.filter(Boolean).join(' '));
