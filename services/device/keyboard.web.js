/** Safari lays its keyboard over the page and slides the page under it. This fits the app to what shows. */
export function stayAboveKeyboard() {
  const { visualViewport } = window;
  function fit() {
    const { height, offsetTop, scale } = visualViewport;
    // Zooming in also shows less of the page, and must not squeeze it.
    const isCovered = scale < 1.01 && height < document.documentElement.clientHeight - 1;
    // Containment makes dialogs, which are fixed, keep to the body too.
    document.body.style.cssText = isCovered
      ? `position: fixed; top: ${offsetTop}px; width: 100%; height: ${height}px; contain: layout`
      : '';
  }
  visualViewport.addEventListener('resize', fit);
  visualViewport.addEventListener('scroll', fit);
}
