// Booking sites refuse to be framed, so a browser shows the caller's fallback.
import { useEffect, useEffectEvent } from 'react';
import { hostOf } from './urls';
import type { WebsiteViewProps } from './WebsiteView.types';

export function WebsiteView({ url, fallback, onChange }: WebsiteViewProps) {
  const report = useEffectEvent((host: string) =>
    onChange?.({ loading: false, failed: false, canGoBack: false, host }),
  );
  useEffect(() => report(hostOf(url)), [url]);
  return fallback;
}
