import { SIZES, TEXT_VARIANTS, type TextVariant } from '../../constants/theme';

/** The width of the longest word in the app, "Subscription" in bold, as a multiple of its size. */
const LONGEST_WORD_EM = 6.2;
/** With less room than this, two items side by side would break their words. */
const MIN_ROW_WIDTH_EM = 11;
const MIN_CHEVRON_ROW_WIDTH_EM = 8;
const MIN_LINE_COUNT_TO_PIN_ALL = 23;
const MIN_LINE_COUNT_TO_PIN_PRIMARY = 14;

/** A tablet is read from farther away than a phone. */
const TABLET = { minSide: 700, textScale: 1.2 };
/** Pictures have their nominal size in a window of `nominalHeight`. */
const PICTURE_SCALE = { nominalHeight: 844, min: 0.75, max: 1.5 };

interface TextMetrics {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export interface TextLayout {
  contentWidth: number;
  /** The width inside a card's padding. */
  cardContentWidth: number;
  /** Rows become columns, and decorative icons are hidden. */
  isStacked: boolean;
  /** The longest word still fits beside a list row's chevron. */
  hasRoomForChevron: boolean;
  /** Which of a screen's actions stay fixed at the bottom; the others scroll with the content. */
  pinnedActions: 'all' | 'primary' | 'none';
  /** Multiplies the height of pictures, so that they leave a short screen room for its text. */
  pictureScale: number;
  text: Record<TextVariant, TextMetrics>;
}

function getPinnedActions(lineCount: number): TextLayout['pinnedActions'] {
  if (lineCount >= MIN_LINE_COUNT_TO_PIN_ALL) return 'all';
  return lineCount >= MIN_LINE_COUNT_TO_PIN_PRIMARY ? 'primary' : 'none';
}

/**
 * The one place that scales fonts. Text grows by `scale` until the longest word fills a card,
 * because a word broken in the middle is harder to read than a slightly smaller one.
 */
export function calculateTextLayout(
  scale: number,
  window: { width: number; height: number },
): TextLayout {
  const contentWidth = Math.min(SIZES.maxContentWidth, window.width - 2 * SIZES.screenMargin);
  const cardContentWidth = contentWidth - 2 * SIZES.cardPadding;
  const maxFontSize = cardContentWidth / LONGEST_WORD_EM;
  const isTablet = Math.min(window.width, window.height) >= TABLET.minSide;
  const requestedScale = isTablet ? scale * TABLET.textScale : scale;

  function scaleVariant(variant: TextVariant): TextMetrics {
    const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
    const factor = Math.max(1, Math.min(requestedScale, maxFontSize / fontSize));
    return {
      fontFamily,
      fontSize: Math.round(fontSize * factor),
      lineHeight: Math.round(lineHeight * factor),
    };
  }

  const body = scaleVariant('body');
  return {
    contentWidth,
    cardContentWidth,
    isStacked: cardContentWidth / body.fontSize < MIN_ROW_WIDTH_EM,
    hasRoomForChevron: cardContentWidth / body.fontSize >= MIN_CHEVRON_ROW_WIDTH_EM,
    pinnedActions: getPinnedActions(window.height / body.lineHeight),
    pictureScale: Math.min(
      PICTURE_SCALE.max,
      Math.max(PICTURE_SCALE.min, window.height / PICTURE_SCALE.nominalHeight),
    ),
    text: {
      title: scaleVariant('title'),
      heading: scaleVariant('heading'),
      button: scaleVariant('button'),
      label: scaleVariant('label'),
      strong: scaleVariant('strong'),
      body,
    },
  };
}
