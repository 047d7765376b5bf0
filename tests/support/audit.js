// Both functions run inside the page, so each stands alone.

/** Enlarges all text, as a phone's text size setting does, or puts it back with a factor of 1. */
export function scaleText(factor) {
  const elements = [...document.querySelectorAll('[dir=auto], input, textarea, select')].filter(
    (element) => !element.closest('[aria-hidden=true]'),
  );
  for (const element of elements)
    element.style.fontSize = element.dataset.ownSize ??= element.style.fontSize;
  const sizes = elements.map((element) => parseFloat(getComputedStyle(element).fontSize));
  if (factor !== 1)
    elements.forEach((element, index) => (element.style.fontSize = `${sizes[index] * factor}px`));
}

/** What on the screen is too small, too faint, unlabelled, cut off or too wide. */
export function findFaults() {
  const faults = [];
  const fault = (element, what) =>
    faults.push(`${what}: ${(element.ariaLabel || element.textContent).slice(0, 50)}`);
  const colorsIn = (css) =>
    [...css.matchAll(/rgba?\(([^)]+)\)/g)]
      .map(([, parts]) => parts.split(',').map(Number))
      .filter(([, , , alpha]) => alpha !== 0);

  function luminance(color) {
    const [r, g, b] = color
      .map((part) => part / 255)
      .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
  }

  // A gradient may be the element's own ground, or a layer laid inside it.
  function groundsOf(element) {
    const layers = [
      element,
      ...[...element.children].filter((child) => getComputedStyle(child).position === 'absolute'),
    ];
    const own = [
      ...colorsIn(getComputedStyle(element).backgroundColor),
      ...layers.flatMap((layer) => colorsIn(getComputedStyle(layer).backgroundImage)),
    ];
    if (own.length > 0) return own;
    return element.parentElement ? groundsOf(element.parentElement) : [[255, 255, 255]];
  }

  function checkText(element, style) {
    if (parseFloat(style.fontSize) < 17) fault(element, `Text of ${style.fontSize}`);
    const ink = luminance(colorsIn(style.color)[0]);
    const ratio = Math.min(
      ...groundsOf(element)
        .map(luminance)
        .map((ground) => Math.max(ink, ground) / Math.min(ink, ground)),
    );
    if (ratio < 7) fault(element, `Contrast of ${ratio.toFixed(1)}`);
  }

  let texts = 0;
  for (const element of (document.querySelector('[role=dialog]') ?? document.body).querySelectorAll(
    '*',
  )) {
    const box = element.getBoundingClientRect();
    if (box.width * box.height === 0 || element.closest('[aria-hidden=true]')) continue;
    const isInput = element.matches('input, textarea, select');
    const hasText = [...element.childNodes].some(
      (node) => node.nodeType === Node.TEXT_NODE && node.data.trim(),
    );
    const isControl =
      isInput ||
      element.matches('button, a, [tabindex="0"], [role=radio], [role=switch], [role=tab]');
    if (isControl && Math.min(box.width, box.height) < 55.99)
      fault(element, `Target of ${Math.round(box.width)} × ${Math.round(box.height)}`);
    if (isControl && !element.ariaLabel && (isInput || !/\w/.test(element.textContent)))
      fault(element, 'No label');
    if (hasText || isInput) checkText(element, getComputedStyle(element));
    if (element.placeholder) checkText(element, getComputedStyle(element, '::placeholder'));
    if ((hasText || isControl) && (box.left < -0.5 || box.right > window.innerWidth + 0.5))
      fault(element, 'Off the side');
    if (
      hasText &&
      !isInput &&
      element.clientWidth > 0 &&
      element.scrollWidth > element.clientWidth + 1
    )
      fault(element, 'Cut off');
    texts += Number(hasText);
  }
  return texts > 0 ? faults : ['Nothing is on the screen'];
}
