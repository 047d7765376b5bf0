// The first number in the text. What follows it, such as "ext 12" or a second number, is not dialled.
const FIRST_NUMBER =
  /\+(?!\s*1)[\d\s().-]+|(?:\+?\s*1[\s.-]*)?(?:\(?\d{3}\)?[\s.-]*)?\d{3}[\s.-]*\d{4}/;

/** A typed phone number as a dialler takes it, or '' if there is none in the text. */
export const dialable = (text) => FIRST_NUMBER.exec(text)?.[0].replace(/[^\d+]/g, '') ?? '';

/** A phone number's digits without the US country code, which people give only some of the time. */
export const phoneDigits = (text) =>
  text.replace(/^\s*\+\s*1|\D/g, '').replace(/^1(?=\d{10}$)/, '');
