import { useEffect } from 'react';

import { useServices } from './useServices';

/** Has the screen reader read `text` on mount and whenever it changes. Null reads nothing. */
export function useAnnouncement(text: string | null): void {
  const { accessibility } = useServices();

  useEffect(() => {
    if (text) accessibility.announce(text);
  }, [accessibility, text]);
}
