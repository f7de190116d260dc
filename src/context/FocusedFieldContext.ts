import { createContext } from 'react';
import type { View } from 'react-native';

/** Reports the focused field's view to the nearest `FormScrollView`, or `null` on blur. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => undefined);
