/** On a phone, each page's KeyboardAvoidingView does this. */
export const stayAboveKeyboard = () => {};
