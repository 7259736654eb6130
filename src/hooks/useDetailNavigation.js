import { useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';

export const DetailPaneContext = createContext(null);

/**
 * For a tab's home screen. `openDetail(name, params)` shows a screen in the pane beside the list
 * when `isSplit`, and over the tabs otherwise. `detailName` and `detailParams` identify the
 * screen that the pane was opened with.
 */
export function useDetailNavigation() {
  const navigation = useNavigation();
  const pane = use(DetailPaneContext);
  return pane ?? { isSplit: false, openDetail: navigation.navigate };
}
