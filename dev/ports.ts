/** The TCP ports that `npm run dev` listens on. */
export const DEV_PORTS = {
  europe: 8787,
  russia: 8788,
  /** Serves `assets/scripture` to the browser preview. */
  scripture: 8789,
  metro: 8081,
  preview: 8082,
} as const;
