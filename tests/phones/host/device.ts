export type Platform = 'ios' | 'android';

export interface Device {
  platform: Platform;
  width: number;
  height: number;
  /** The user's text size: 2 is 200%. */
  fontScale: number;
  scheme: 'light' | 'dark';
  insets: { top: number; right: number; bottom: number; left: number };
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const PLATFORMS: Platform[] = ['ios', 'android'];

export const SMALL = { width: 360, height: 640, insets: { top: 24, right: 0, bottom: 0, left: 0 } };
export const LARGE = {
  width: 390,
  height: 844,
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
