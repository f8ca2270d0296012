import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText variant="label" color="$secondaryText" role="heading" paddingHorizontal="$xs" paddingTop="$sm">
      {children}
    </AppText>
  );
}
