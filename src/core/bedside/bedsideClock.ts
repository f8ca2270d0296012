/** In dp; more than the stroke of the clock's digits on a phone. */
export const MAX_BURN_IN_OFFSET = 10;

const MINUTES_PER_ORBIT = 20;

/** `07:05`. */
export function formatClockTime(time: Date): string {
  return [time.getHours(), time.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Moves the display a few dp each minute along a circle, so that no pixel stays lit all night. */
export function getBurnInOffset(time: Date): { x: number; y: number } {
  const angle = (2 * Math.PI * time.getMinutes()) / MINUTES_PER_ORBIT;
  return {
    x: Math.round(MAX_BURN_IN_OFFSET * Math.cos(angle)),
    y: Math.round(MAX_BURN_IN_OFFSET * Math.sin(angle)),
  };
}
