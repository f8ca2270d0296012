import { View } from 'tamagui';

/** `fraction` is from 0 to 1. `label` is for screen readers. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const percent = Math.round(100 * fraction);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={4}
      borderRadius="$pill"
      backgroundColor="$border"
      overflow="hidden"
    >
      <View width={`${percent}%`} height="100%" backgroundColor="$accent" />
    </View>
  );
}
