import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { DetailTab } from './DetailTabs';
import { useIsWide } from '../../hooks/useLayout';

/** The selected tab, and the panel to mount. Behind the pages, the last panel keeps its scroll position. */
export function useDetailTabs() {
  const isWide = useIsWide();
  const [arePagesSelected, setArePagesSelected] = useState(true);
  const [lastPanel, setLastPanel] = useState<Exclude<DetailTab, 'pages'>>();
  // A wide window always shows a panel beside the pages, so they have no tab there.
  const panel = isWide ? (lastPanel ?? 'route') : lastPanel;
  const tab: DetailTab = panel && (isWide || !arePagesSelected) ? panel : 'pages';

  function selectTab(nextTab: DetailTab): void {
    Keyboard.dismiss();
    setArePagesSelected(nextTab === 'pages');
    if (nextTab !== 'pages') setLastPanel(nextTab);
  }

  return { tab, panel, selectTab };
}
