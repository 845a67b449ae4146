import type { ReactElement, ReactNode, Ref } from 'react';
import { Text as NativeText } from 'react-native';

import type { ColorName, TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { joinLastWords } from '../../services/layout/lineBreaks';

interface TextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isHeading?: boolean;
  isUnderlined?: boolean;
  ref?: Ref<NativeText>;
}

/** Takes no style, so that no caller can go under the minimum size. The theme scales the font. */
export function Text({
  children,
  variant = 'body',
  color = 'text',
  align,
  isHeading = variant === 'title',
  isUnderlined = false,
  ref,
}: TextProps): ReactElement {
  const { cardContentWidth, colors, text } = useTheme();
  const lineWidthEm = cardContentWidth / text[variant].fontSize;
  return (
    <NativeText
      ref={ref}
      allowFontScaling={false}
      role={isHeading ? 'heading' : undefined}
      style={{
        ...text[variant],
        color: colors[color],
        flexShrink: 1,
        textAlign: align,
        textDecorationLine: isUnderlined ? 'underline' : 'none',
      }}
    >
      {typeof children === 'string' ? joinLastWords(children, lineWidthEm) : children}
    </NativeText>
  );
}
