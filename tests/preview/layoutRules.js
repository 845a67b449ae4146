// Runs in the page. `findLayoutViolations` returns one `{ rule, detail }` per violation.
globalThis.findLayoutViolations = (() => {
  const MIN_FONT_SIZE = 20;
  const MIN_TARGET_SIZE = 64;
  const MIN_BODY_CONTRAST = 7;
  const MIN_NUMERAL_CONTRAST = 4.5;
  const MIN_NUMERAL_SIZE = 60;
  const TOLERANCE = 1;
  /** The part of a text rectangle, at the top and at the bottom, that holds no ink. */
  const LEADING_FRACTION = 0.18;
  const CONTROL_SELECTOR = 'button, input, [role=button], [role=link], [role=switch], [role=radio]';

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function isScrollable(element) {
    return ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
  }

  function getInkRect({ left, right, top, bottom, height }) {
    const leading = height * LEADING_FRACTION;
    return { left, right, top: top + leading, bottom: bottom - leading };
  }

  function listWords(node) {
    return [...node.data.matchAll(/[^\s-]+-?/g)].map((match) => {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const rects = [...range.getClientRects()].filter((rect) => rect.width > 0).map(getInkRect);
      return { text: match[0], rects };
    });
  }

  function listTexts(root) {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement;
      const style = getComputedStyle(element);
      const isIcon = style.fontFamily.toLowerCase().includes('ionicons');
      if (isIcon || !element.checkVisibility() || node.data.trim() === '') continue;
      const ancestors = listAncestors(element);
      const scrollView = ancestors.find(isScrollable);
      texts.push({ content: node.data, style, ancestors, scrollView, words: listWords(node) });
    }
    return texts;
  }

  function parseColor(color) {
    const [red, green, blue, alpha = 1] = color.match(/[\d.]+/g).map(Number);
    return { channels: [red, green, blue], alpha };
  }

  function blendColor(backdrop, { channels, alpha }) {
    return channels.map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha));
  }

  function calculateLuminance(channels) {
    const [red, green, blue] = channels
      .map((channel) => channel / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function calculateContrast({ style, ancestors }) {
    const styles = ancestors.map((element) => getComputedStyle(element));
    const background = styles.reduceRight(
      (backdrop, { backgroundColor }) => blendColor(backdrop, parseColor(backgroundColor)),
      [255, 255, 255],
    );
    const color = parseColor(style.color);
    const alpha = styles.reduce((product, { opacity }) => product * opacity, color.alpha);
    const luminances = [blendColor(background, { ...color, alpha }), background].map(
      calculateLuminance,
    );
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  /** True when a word leaves the box of any ancestor. A scroll view bounds it only sideways. */
  function isClipped({ ancestors, scrollView, words }) {
    const scrollViewIndex = scrollView ? ancestors.indexOf(scrollView) : ancestors.length;
    const rects = words.flatMap((word) => word.rects);
    return ancestors.some((element, index) => {
      const box = element.getBoundingClientRect();
      if (box.width === 0 || box.height === 0) return false;
      return rects.some(
        (rect) =>
          rect.left < box.left - TOLERANCE ||
          rect.right > box.right + TOLERANCE ||
          (index < scrollViewIndex &&
            (rect.top < box.top - TOLERANCE || rect.bottom > box.bottom + TOLERANCE)),
      );
    });
  }

  function areOverlapping(firstText, secondText) {
    if (firstText.scrollView !== secondText.scrollView) return false;
    const [firstRects, secondRects] = [firstText, secondText].map(({ words }) =>
      words.flatMap((word) => word.rects),
    );
    return firstRects.some((first) =>
      secondRects.some(
        (second) =>
          Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
          Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE,
      ),
    );
  }

  function* findTextViolations(texts) {
    for (const [index, text] of texts.entries()) {
      const fontSize = parseFloat(text.style.fontSize);
      const contrast = calculateContrast(text);
      const minContrast = fontSize >= MIN_NUMERAL_SIZE ? MIN_NUMERAL_CONTRAST : MIN_BODY_CONTRAST;
      const brokenWord = text.words.find(({ rects }) =>
        rects.some((rect) => rect.top > rects[0].bottom),
      );
      const overlappingText = texts.slice(index + 1).find((other) => areOverlapping(text, other));

      if (fontSize < MIN_FONT_SIZE) yield ['small text', `${text.content} (${fontSize})`];
      if (contrast < minContrast)
        yield ['low contrast', `${text.content} (${contrast.toFixed(2)})`];
      if (isClipped(text)) yield ['clipped text', text.content];
      if (brokenWord) yield ['broken word', brokenWord.text];
      if (overlappingText)
        yield ['overlapping text', `${text.content} / ${overlappingText.content}`];
    }
  }

  /** Scrolls only where a finger can, then checks that the control is on top and on screen. */
  function isReachable(control) {
    const scrollView = listAncestors(control).find(isScrollable);
    const originalScrollTop = scrollView?.scrollTop;
    if (scrollView) {
      scrollView.scrollTop +=
        control.getBoundingClientRect().top - scrollView.getBoundingClientRect().top;
    }
    const { left, top, width, height } = control.getBoundingClientRect();
    // A disabled control ignores hit tests, which then find its parent.
    const isOnTop = [0.1, 0.9].every((fraction) => {
      const hit = document.elementFromPoint(left + width / 2, top + height * fraction);
      return control.contains(hit) || (control.ariaDisabled === 'true' && hit?.contains(control));
    });
    if (scrollView) scrollView.scrollTop = originalScrollTop;
    return isOnTop;
  }

  function* findControlViolations(root) {
    for (const control of root.querySelectorAll(CONTROL_SELECTOR)) {
      if (!control.checkVisibility()) continue;
      const name = (control.ariaLabel ?? control.textContent).trim();
      const { width, height } = control.getBoundingClientRect();
      if (!/[\p{L}\d]/u.test(name)) yield ['unnamed control', control.outerHTML.slice(0, 80)];
      if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE)
        yield ['small target', `${name} (${width}×${height})`];
      if (!isReachable(control)) yield ['unreachable control', name];
    }
  }

  function* findScrollViolations(root) {
    const scrollViews = [...root.querySelectorAll('div')].filter(isScrollable);
    for (const element of [document.documentElement, ...scrollViews]) {
      if (element.scrollWidth > element.clientWidth + TOLERANCE) {
        yield ['sideways scroll', `${element.scrollWidth} in ${element.clientWidth}`];
      }
    }
  }

  return () => {
    const root = document.querySelector('[aria-modal=true]') ?? document.body;
    const texts = listTexts(root);
    return [
      ...(texts.length === 0 ? [['blank screen', 'no text']] : []),
      ...findTextViolations(texts),
      ...findControlViolations(root),
      ...findScrollViolations(root),
    ].map(([rule, detail]) => ({ rule, detail }));
  };
})();
