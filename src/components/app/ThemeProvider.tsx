import { useMemo, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { COLOR_SCHEMES, TEXT_SCALES } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { ThemeContext } from '../../hooks/useTheme';
import { selectSettings } from '../../redux/userData/userDataSelectors';
import { calculateTextLayout } from '../../services/layout/textLayout';

interface ThemeProviderProps {
  children: ReactNode;
  /** Caps the text scale, for a region that cannot scroll. */
  maxScale?: number;
}

export function ThemeProvider({ children, maxScale = Infinity }: ThemeProviderProps): ReactElement {
  const { accessibility } = useServices();
  const isDark = useColorScheme() === 'dark';
  const { width, height } = useWindowDimensions();
  const textScale = useAppSelector((state) => selectSettings(state).textScale);
  const systemFontScale = useSyncExternalStore(
    accessibility.subscribeToFontScale,
    accessibility.getFontScale,
  );
  // A system font smaller than the default must not cancel "Extra large".
  const scale = Math.min(maxScale, TEXT_SCALES[textScale] * Math.max(1, systemFontScale));

  const theme = useMemo(
    () => ({
      ...calculateTextLayout(scale, { width, height }),
      colors: COLOR_SCHEMES[isDark ? 'dark' : 'light'],
      isDark,
    }),
    [scale, width, height, isDark],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
