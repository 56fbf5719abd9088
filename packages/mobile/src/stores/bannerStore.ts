// The banner that slides in over the current screen.

import type { LucideIcon } from 'lucide-react-native';
import { createStore } from 'zustand';

import type { Tone } from '../theme';

export interface BannerMessage {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  onPress?: () => void;
}

export interface BannerState {
  banner: BannerMessage | null;
  showBanner(banner: BannerMessage): void;
  dismissBanner(): void;
}

export function createBannerStore() {
  return createStore<BannerState>()(set => ({
    banner: null,
    showBanner: banner => set({ banner }),
    dismissBanner: () => set({ banner: null }),
  }));
}
