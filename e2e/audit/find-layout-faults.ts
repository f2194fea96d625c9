/** Runs in the page, so it refers to nothing outside its own body. Returns one line for each fault. */
export function findLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 48;
  const TOLERANCE = 0.5;
  const CONTROL_SELECTOR = ['a[href]', 'button', 'input', 'textarea']
    .concat(['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role="${role}"]`))
    .join();
  const ADDRESS_OR_WORD = /(?<address>\S*(?:@|[\p{L}\d]\.[a-z]{2,})\S*)|[\p{L}\d]+/gu;

  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const faults: string[] = [];

  function listAncestors(element: Element): Element[] {
    return element.parentElement ? [element, ...listAncestors(element.parentElement)] : [element];
  }

  /** Returns how far `rect` extends beyond `element` or one of its ancestors, up to a horizontal scroll view. */
  function measureOverflow(rect: DOMRect, element: Element): number {
    let overflow = 0;
    for (const ancestor of listAncestors(element)) {
      const { display, overflowX, textOverflow } = getComputedStyle(ancestor);
      if (['auto', 'scroll'].includes(overflowX) || textOverflow === 'ellipsis') break;
      if (['inline', 'contents'].includes(display)) continue;

      const bounds = ancestor.getBoundingClientRect();
      overflow = Math.max(overflow, bounds.left - rect.left, rect.right - bounds.right);
    }
    return overflow;
  }

  function checkControl(control: Element): void {
    const label = control.getAttribute('aria-label') ?? control.textContent;
    const rect = control.getBoundingClientRect();
    if (Math.min(rect.width, rect.height) < MIN_TARGET_SIZE - TOLERANCE) {
      faults.push(`Touch target "${label}" is ${Math.round(rect.width)} x ${Math.round(rect.height)}`);
    }
    const overflow = measureOverflow(rect, control);
    if (overflow > TOLERANCE) faults.push(`Control "${label}" overflows by ${Math.round(overflow)} px`);
  }

  function checkText(node: Text, element: Element): void {
    const range = document.createRange();
    for (const match of node.data.matchAll(ADDRESS_OR_WORD)) {
      const [word] = match;
      range.setStart(node, match.index);
      range.setEnd(node, match.index + word.length);
      const description = `Word "${word}" in "${node.data.slice(0, 60)}"`;

      const rects = Array.from(range.getClientRects()).filter((rect) => rect.width > 0);
      const lineCount = new Set(rects.map((rect) => rect.top)).size;
      if (lineCount > 1 && !match.groups?.address) faults.push(`${description} is broken across lines`);

      const overflow = measureOverflow(range.getBoundingClientRect(), element);
      if (overflow > TOLERANCE) faults.push(`${description} overflows by ${Math.round(overflow)} px`);
    }
  }

  for (const element of root.querySelectorAll('*')) {
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;

    if (element.matches(CONTROL_SELECTOR)) checkControl(element);
    // The text node of a textarea is its default value, and has no layout.
    if (element.matches('textarea')) continue;
    for (const node of element.childNodes) if (node instanceof Text) checkText(node, element);
  }

  const pageOverflow = document.documentElement.scrollWidth - innerWidth;
  if (pageOverflow > 0) faults.push(`The page overflows by ${pageOverflow} px`);
  return Array.from(new Set(faults));
}
