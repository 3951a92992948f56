/** Runs in a page whose font size is doubled. Names each text that stayed small, is cut off, or lies on another. */
export function layoutFaults() {
  const SMALLEST = 24;
  const SMALLEST_IN_TAB = 18;
  const isOutside = (box, frame) => box.left < frame.left - 1 || box.right > frame.right + 1;
  const middle = ({ top, bottom }) => (top + bottom) / 2;
  const isLevelWith = (box, other) => middle(box) > other.top && middle(box) < other.bottom;
  const overlap = (box, other) =>
    isLevelWith(box, other) && box.left < other.right - 2 && other.left < box.right - 2;

  function measure(node) {
    const range = new Range();
    range.selectNode(node);
    const element = node.parentElement;
    // What scrolls may pass under what floats, and may be longer than its view.
    const frames = [element];
    const isLayer = ({ overflow, position }) =>
      /auto|scroll/.test(overflow) || /absolute|fixed/.test(position);
    while (frames[0] !== document.body && !isLayer(getComputedStyle(frames[0])))
      frames.unshift(frames[0].parentElement);
    const { textOverflow, fontSize } = getComputedStyle(element);
    const lines =
      textOverflow === 'ellipsis' ? [element.getBoundingClientRect()] : [...range.getClientRects()];
    const size = parseFloat(fontSize);
    // A space at the end of a line hangs over its edge.
    return {
      element,
      size,
      layer: frames.shift(),
      frames,
      lines: lines.filter(({ width }) => width > size / 2.5),
    };
  }

  const scope = document.querySelector('[role=dialog]') ?? document.getElementById('root');
  const texts = [...scope.querySelectorAll(':not([aria-hidden=true] *, textarea)')]
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim())
    .map(measure);

  return texts.flatMap(({ element, size, layer, frames, lines }) => {
    const scrollsSideways = getComputedStyle(layer).overflow === 'auto hidden';
    const boxes = frames.map((frame) => frame.getBoundingClientRect());
    const neighbours = texts.filter((other) => other.layer === layer && other.element !== element);
    const isTab = element.closest('[role=tab]');
    const faults = {
      small: size < (isTab ? SMALLEST_IN_TAB : SMALLEST),
      'out of its box': lines.some((line) =>
        boxes.some((box) => isOutside(line, box) || !isLevelWith(line, box)),
      ),
      'off the page':
        !scrollsSideways && lines.some((line) => isOutside(line, { left: 0, right: innerWidth })),
      squeezed: lines.length > (isTab ? 1 : 2) && lines.every(({ width }) => width < size * 3.5),
      overlapped: neighbours.some((other) =>
        other.lines.some((box) => lines.some((line) => overlap(line, box))),
      ),
    };
    return Object.keys(faults)
      .filter((name) => faults[name])
      .map((name) => `${name}: ${element.textContent}`);
  });
}
