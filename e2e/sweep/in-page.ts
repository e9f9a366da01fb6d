/** As a phone's largest text setting does. The tab bar limits its own labels, so it is left alone. */
export function doubleText() {
  const elements = [...document.querySelectorAll<HTMLElement>('body *:not(nav *)')];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    element.style.fontSize = `calc(2 * ${fontSize})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(2 * ${lineHeight})`;
  }
}

/** Words and controls that run off the side, and short words split by too narrow a column. */
export function findMisfits(): string[] {
  const misfits = new Set<string>();
  const isOffSide = ({ left, right }: DOMRect) => left < -1 || right > innerWidth + 1;

  /** Hidden, cut to one line with an ellipsis on purpose, or in something made to scroll sideways. */
  function isExcused(element: Element | null): boolean {
    if (!element) return false;
    const { overflowX, textOverflow, whiteSpace, display } = getComputedStyle(element);
    const scrolls = /auto|scroll/.test(overflowX) && element !== document.documentElement;
    const isHidden = display === 'none' || element.ariaHidden === 'true';
    return (
      scrolls ||
      isHidden ||
      (whiteSpace === 'nowrap' && textOverflow === 'ellipsis') ||
      isExcused(element.parentElement)
    );
  }

  for (const control of document.querySelectorAll('a, button, input, textarea, [role][tabindex]')) {
    if (!isOffSide(control.getBoundingClientRect()) || isExcused(control)) continue;
    misfits.add(`off the side: ${control.ariaLabel ?? control.textContent}`);
  }
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (isExcused(text.parentElement)) continue;
    for (const { 0: word, index } of text.textContent.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (isOffSide(range.getBoundingClientRect())) misfits.add(`off the side: ${text.textContent}`);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1 && /^\p{L}{1,12}[.,]?$/u.test(word)) misfits.add(`split word: ${word}`);
    }
  }
  return [...misfits];
}

/** Presses each control that is enabled, and the last button of any dialog that it opens, which is its main one. */
export async function pressEveryButton() {
  const address = location.pathname;
  // Signing out must work with no signal, and tells the server if it can.
  const leaves = /^(Back$|Sign out)/;
  const pressed = new Set();
  const pause = () => new Promise((resolve) => setTimeout(resolve, 60));
  const nameOf = (control: HTMLElement) => control.ariaLabel ?? control.textContent;
  const controlsIn = (region: string) =>
    [...document.querySelectorAll<HTMLElement>(`${region} :is(button, [role="switch"])`)].filter((control) =>
      control.checkVisibility(),
    );

  while (location.pathname === address) {
    const next = controlsIn('main').find(
      (control) => !pressed.has(nameOf(control)) && !leaves.test(nameOf(control)),
    );
    if (!next) return;
    pressed.add(nameOf(next));
    next.click();
    await pause();
    controlsIn('[aria-modal]').at(-1)?.click();
    await pause();
    document.querySelector<HTMLElement>('[aria-modal] [aria-label="Close"]')?.click();
  }
}
