import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds the `useState` pair of the open sheets' ids, from the bottom of the stack to its top. */
const OpenSheetsContext = createContext([[], () => {}]);

/** A View that screen readers skip while `isCovered`. React Native ignores aria-modal on a View. */
export function CoverableView({ isCovered, ...props }) {
  return (
    <View
      // View flattening would otherwise move the children to another native parent when `isCovered` changes.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      {...props}
    />
  );
}

/** Lists a sheet as open while `isVisible`, and returns whether another sheet is open above it. */
export function useIsSheetCovered(isVisible) {
  const sheetId = useId();
  const [openSheetIds, setOpenSheetIds] = use(OpenSheetsContext);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [isVisible, setOpenSheetIds, sheetId]);

  return openSheetIds.slice(0, -1).includes(sheetId);
}

/** Renders every open Sheet above `children`. */
export function SheetProvider({ children }) {
  const openSheetsState = useState([]);
  const [openSheetIds] = openSheetsState;
  return (
    <OpenSheetsContext value={openSheetsState}>
      <BottomSheetModalProvider>
        <CoverableView isCovered={openSheetIds.length > 0} style={styles.content}>
          {children}
        </CoverableView>
      </BottomSheetModalProvider>
    </OpenSheetsContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
