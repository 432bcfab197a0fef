import { createContext, useContext } from 'react';

export const NO_SHEET_OVERLAY = { overlay: null, registerSheet: () => {} };

export const SheetOverlayContext = createContext(NO_SHEET_OVERLAY);

/** Returns what an open Sheet renders above itself, and the effect that reports it as open. */
export const useSheetOverlay = () => useContext(SheetOverlayContext);
