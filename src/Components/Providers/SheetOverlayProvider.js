import { useCallback, useState } from 'react';
import {
  NO_SHEET_OVERLAY,
  SheetOverlayContext,
} from '../../Context/SheetOverlayContext';

/**
 * Renders overlay above children, or inside their open Sheet. A Sheet is a native modal: it covers
 * every view outside it, and iOS presents a second modal only from inside the first.
 */
export const SheetOverlayProvider = ({ overlay, children }) => {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);
  // A Sheet that is part of overlay must not render overlay again.
  const isolatedOverlay = (
    <SheetOverlayContext value={NO_SHEET_OVERLAY}>
      {overlay}
    </SheetOverlayContext>
  );
  return (
    <SheetOverlayContext value={{ overlay: isolatedOverlay, registerSheet }}>
      {children}
      {openSheetCount === 0 && isolatedOverlay}
    </SheetOverlayContext>
  );
};
