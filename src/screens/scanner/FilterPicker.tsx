import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCAN_FILTERS } from '../../../core/scan/renderPlan';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { FIXED_COLORS, LAYOUT, RADIUS, SPACE } from '../../constants/theme';
import type { ScanPage } from '../../stores/scanPage';
import type { Scan } from '../../stores/scanStore';
import { showToast } from '../../stores/toastStore';

export function FilterPicker({ scan, page }: { scan: Scan; page: ScanPage }) {
  const { t } = useTranslation();
  const selectedFilter = page.edits.filter;
  const differingPages = scan.pages.filter(({ edits }) => edits.filter !== selectedFilter);

  function applyToAllPages(): void {
    for (const { id } of differingPages) scan.editPage(id, { filter: selectedFilter });
    showToast(t('scanner.filter.applied'));
  }

  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label={t('scanner.filter.label')} style={styles.segments}>
        {SCAN_FILTERS.map((filter) => {
          const isSelected = filter === selectedFilter;
          return (
            <Touchable
              key={filter}
              role="radio"
              aria-checked={isSelected}
              onPress={() => scan.editPage(page.id, { filter })}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                variant="label"
                color={isSelected ? FIXED_COLORS.onAccent : FIXED_COLORS.onDark}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`scanner.filter.${filter}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {scan.pages.length > 1 && (
        <IconButton
          icon="layers-outline"
          label={t('scanner.filter.applyToAll')}
          variant="onDark"
          disabled={differingPages.length === 0}
          onPress={applyToAllPages}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  segments: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.onDarkFill,
  },
  segment: {
    flex: 1,
    minHeight: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedSegment: { backgroundColor: FIXED_COLORS.onDark },
});
