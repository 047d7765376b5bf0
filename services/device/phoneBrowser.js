export const isPhoneBrowser = () => window.matchMedia('(pointer: coarse)').matches;
