/** How far the words around the pad follow the system's text size. Any further would leave no room to write. */
export const LARGEST_TYPE = 1.3;
