import type { CDPSession, Page } from '@playwright/test';

/** Sizes and safe-area insets in dp. */
export const DEVICES = {
  small: { width: 320, height: 640, insets: { top: 24, bottom: 0 } },
  phone: { width: 390, height: 844, insets: { top: 44, bottom: 20 } },
  foldable: { width: 673, height: 841, insets: { top: 24, bottom: 20 } },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};

export type DeviceName = keyof typeof DEVICES;
export type Device = (typeof DEVICES)[DeviceName];

export const DEVICE_NAMES = Object.keys(DEVICES) as DeviceName[];

/** The part of an on-screen keyboard that rises above the tab bar. */
const KEYBOARD_HEIGHT = 240;

/** The browser shows no keyboard, so the window loses the keyboard's height instead. */
export function subtractKeyboard(device: Device): Device {
  return { ...device, height: device.height - KEYBOARD_HEIGHT };
}

export function rotateDevice({ width, height, insets }: Device): Device {
  return { width: height, height: width, insets: { ...insets, top: 0 } };
}

/** The insets apply only while `session` stays attached. */
export async function emulateDevice(page: Page, session: CDPSession, device: Device): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  await page.setViewportSize({ width: device.width, height: device.height });
}
