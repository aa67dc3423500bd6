/** Runs in the page. Lists controls under 44 points, and what spills out of its box or is cut off. */
export function layoutFaults(): string[] {
  const controls = `a[href], button, input, textarea, [role=button], [role=link], [role=tab],
  [role=switch], [role=checkbox], [role=radio]`;
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const shown = (selector: string) =>
    [...root.querySelectorAll<HTMLElement>(selector)].filter(
      // A map draws past its own edges, and its markers repeat what is listed beside it.
      (element) => element.checkVisibility() && !element.closest('.leaflet-pane'),
    );
  const nameOf = (element: HTMLElement) => element.ariaLabel ?? element.innerText;

  const small = shown(controls).filter((element) => {
    // A tap on an input's label or frame counts as one on the input.
    const target = element.closest('label, .MuiInputBase-root') ?? element;
    const { width, height } = target.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < 44;
  });

  const spills = (element: HTMLElement) => {
    const { left, right } = element.getBoundingClientRect();
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, display } = getComputedStyle(box);
      if (overflowX === 'auto') return false;
      const edges = box.getBoundingClientRect();
      if (display !== 'contents' && (left < edges.left - 1 || right > edges.right + 1)) return true;
    }
    return false;
  };
  const isBadge = (element: HTMLElement) => /^\d+\+?$/.test(element.innerText);
  const spilt = shown('[dir=auto]').filter((text) => !isBadge(text) && spills(text));

  const stuck = shown('div').filter(
    (box) => box.scrollTop > 0 && getComputedStyle(box).overflowY === 'hidden',
  );

  return [
    ...stuck.map((box) => `Scrolled out of reach: ${nameOf(box)}`),
    ...small.map((element) => `Under 44 points: ${nameOf(element)}`),
    ...spilt.map((element) => `Overflows sideways: ${nameOf(element)}`),
  ];
}
