// Not selectTextOnFocus: Android applies that again at the next layout, and a browser after a
// timer, so either can select the first digit typed and let the second replace it.
export const selectText = (input, text) => input.setSelection(0, text.length);
