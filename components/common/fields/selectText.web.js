export const selectTyping = (input) => input.select();
