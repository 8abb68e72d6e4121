/**
 * Runs in the page. Lists each text that is cut off, spills out of its box or, with `wholeWords`,
 * breaks inside a word or is a hint that does not fit. `ownTexts` are the app's. What users wrote may end in an ellipsis.
 */
export function textFaults({ownTexts, wholeWords}) {
  const SLACK = 1.5;
  const own = new Set(ownTexts);
  const faults = new Set();
  const report = (fault, text) => faults.add(`${fault}: ${text.slice(0, 60)}`);

  const dialog = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
  const scope = dialog ?? document.body;
  // A box of one pixel holds words for screen readers alone.
  const isShown = element =>
    element.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    }) && element.getBoundingClientRect().height > 1;

  function rectsOf(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({width}) => width > 0);
  }

  function blockOf(element) {
    const isInline = getComputedStyle(element).display === 'inline';
    return isInline ? blockOf(element.parentElement) : element;
  }

  /** The first box around `block` that `edges` leave along one axis, up to a scrolling one. */
  function escapedBox(block, edges, [from, to, overflow]) {
    let floats = false;
    for (let box = block; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (['auto', 'scroll'].includes(style[overflow])) {
        return undefined;
      }
      const rect = box.getBoundingClientRect();
      const isOutside =
        edges[from] < rect[from] - SLACK || edges[to] > rect[to] + SLACK;
      const clips = style[overflow] !== 'visible';
      if (isOutside && style.display !== 'contents' && (clips || !floats)) {
        return clips ? 'clipped' : 'overflowing';
      }
      // A badge, or a card with a negative margin, is meant to stand out of its parent.
      floats ||=
        ['absolute', 'fixed'].includes(style.position) ||
        style.margin.includes('-');
    }
    return undefined;
  }

  function check(node) {
    const block = blockOf(node.parentElement);
    const text = block.textContent.trim();
    const style = getComputedStyle(block);
    const isUsers = block.closest('[dir]').dir === 'auto' && !own.has(text);
    const shortens =
      style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
    const isCut =
      block.scrollWidth > block.clientWidth + SLACK ||
      block.scrollHeight > block.clientHeight + parseFloat(style.fontSize) / 2;
    if (shortens && isCut && !isUsers) {
      report('shortened', text);
    }

    const box = block.getBoundingClientRect();
    // A space at the end of a line hangs outside it.
    const words = [...node.data.matchAll(/\S+/g)].map(({0: word, index}) =>
      rectsOf(node, index, index + word.length),
    );
    const ink = shortens ? [box] : words.flat();
    const across = {
      left: Math.min(...ink.map(rect => rect.left)),
      right: Math.max(...ink.map(rect => rect.right)),
    };
    const fault =
      escapedBox(block, across, ['left', 'right', 'overflowX']) ??
      escapedBox(block, box, ['top', 'bottom', 'overflowY']);
    if (fault) {
      report(fault, text);
    }

    if (wholeWords && !isUsers) {
      const spaced =
        /[\p{sc=Latin}\p{sc=Arabic}\p{sc=Cyrillic}\p{sc=Hebrew}]+/gu;
      for (const {0: word, index} of node.data.matchAll(spaced)) {
        const [first, ...more] = rectsOf(node, index, index + word.length);
        if (more.some(({top}) => top > first.top + first.height / 2)) {
          report('broken word', word);
        }
      }
    }
  }

  // In a field of several lines, a browser cuts a hint without an ellipsis.
  function checkHint(field) {
    const {font, paddingLeft, paddingRight} = getComputedStyle(field);
    const pen = document.createElement('canvas').getContext('2d');
    pen.font = font;
    const room =
      field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (pen.measureText(field.placeholder).width > room + SLACK) {
      report('clipped', field.placeholder);
    }
  }

  if (wholeWords) {
    [...scope.querySelectorAll('textarea:placeholder-shown')]
      .filter(isShown)
      .forEach(checkHint);
  }
  const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const {data, parentElement} = walker.currentNode;
    if (data.trim() && isShown(parentElement)) {
      check(walker.currentNode);
    }
  }
  if (document.documentElement.scrollWidth > window.innerWidth) {
    report('overflowing', 'the page');
  }
  return [...faults];
}
