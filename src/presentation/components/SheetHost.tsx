import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useReducer } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const ChangeOpenCountContext = createContext<((change: number) => void) | null>(null);

/** Hides the screens from TalkBack while `isOpen` is true. Android has no modal flag for the sheet itself. */
export function useHiddenBackground(isOpen: boolean): void {
  const changeOpenCount = use(ChangeOpenCountContext);
  useEffect(() => {
    if (!isOpen || !changeOpenCount) return undefined;
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [isOpen, changeOpenCount]);
}

/** Renders every `Sheet` above `children`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openCount, changeOpenCount] = useReducer((count: number, change: number) => count + change, 0);
  return (
    <ChangeOpenCountContext value={changeOpenCount}>
      <BottomSheetModalProvider>
        <View
          // A flattened view would be created when a sheet opens, and the screens moved into it.
          collapsable={false}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={{ flex: 1 }}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </ChangeOpenCountContext>
  );
}
