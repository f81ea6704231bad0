import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const CONTENTS_WIDTH = 148;
const NARROWEST_PANEL = 270;
const WIDEST_PANEL = 360;
/** A phone's width: the text never gets less than this, at normal type size, to make room for a side panel. */
const NARROWEST_TEXT = 380;
/** A phone on its side is wide, but too short for columns. */
const SHORTEST_TABLET = 560;
const SHORTEST_WITH_KEYBOARD = 700;

export interface Layout {
  hasContentsColumn: boolean;
  /** Null where cards open in a sheet instead. */
  panelWidth: number | null;
  /** Whether an open keyboard leaves too little height for a title and tabs as well as a field. */
  isShort: boolean;
}

/** Every breakpoint of the app. */
export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const spare = height < SHORTEST_TABLET ? 0 : width - left - right - NARROWEST_TEXT * Math.max(1, fontScale);
  const hasContentsColumn = spare >= CONTENTS_WIDTH + NARROWEST_PANEL;
  const forPanel = spare - (hasContentsColumn ? CONTENTS_WIDTH : 0);
  return {
    hasContentsColumn,
    panelWidth: forPanel >= NARROWEST_PANEL ? Math.min(WIDEST_PANEL, forPanel) : null,
    isShort: height < SHORTEST_WITH_KEYBOARD,
  };
}
