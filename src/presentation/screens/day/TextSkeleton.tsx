import { useEffect, useState } from 'react';
import { View, YStack } from 'tamagui';

import { DOCUMENT_GUTTER } from '../../../core/document/documentMetrics';
import { lecternMessages } from '../../../core/i18n/messages/lecternMessages';
import { useMessages } from '../../hooks/useMessages';

const SKELETON_DELAY_MS = 400;
const SKELETON_HEIGHT = 320;
const LINE_WIDTHS = ['30%', '100%', '94%', '98%', '62%', '96%', '100%', '90%', '45%'] as const;

/** Blank at first, because a cached day arrives sooner than a skeleton could be perceived. */
export function TextSkeleton() {
  const { loading } = useMessages(lecternMessages);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View height={SKELETON_HEIGHT}>
      {isVisible && (
        <YStack role="progressbar" aria-label={loading} gap="$gutter" padding={DOCUMENT_GUTTER}>
          {LINE_WIDTHS.map((width, index) => (
            <View key={index} width={width} height={14} borderRadius="$pill" backgroundColor="$border" />
          ))}
        </YStack>
      )}
    </View>
  );
}
