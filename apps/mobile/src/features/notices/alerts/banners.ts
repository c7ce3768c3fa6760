import type { Announcement } from '@spotset/core/notices';
import { create } from 'zustand';

/** What the banner stands for, oldest first. */
export const useBanners = create<{ items: Announcement[] }>(() => ({ items: [] }));

export function addBanner(item: Announcement): void {
  useBanners.setState(({ items }) => ({ items: [...items, item] }));
}

export function clearBanners(): void {
  useBanners.setState({ items: [] });
}
