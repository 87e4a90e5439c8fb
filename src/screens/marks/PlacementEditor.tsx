import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { PageStepper } from './PageStepper';
import { PlacementControls } from './PlacementControls';
import { createPlacement, getDefaultSize } from './placementGeometry';
import { PlacementPage } from './PlacementPage';
import { SignerPicker } from './SignerPicker';
import type { Point } from '../../../core/scan/geometry';
import type { DocumentState } from '../../../core/schemas/document';
import type { FileInfo } from '../../../core/schemas/file';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Screen } from '../../components/Screen';
import { SPACE } from '../../constants/theme';
import { useViewLogging } from '../../hooks/document/useViewLogging';
import { type NamedSigner, usePlacementForm } from '../../hooks/marks/usePlacementForm';
import { useCheckedFile } from '../../hooks/useCheckedFile';
import { useBottomPadding } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { usePdfPage } from '../../hooks/viewer/usePdfPage';

/** Where a box goes that is added without a tap. Signature lines are mostly low on a page. */
const DEFAULT_CENTER: Point = { x: 0.5, y: 0.75 };

interface PlacementEditorProps {
  state: DocumentState;
  file: FileInfo;
  isFileReplaced: boolean;
}

/** One page at a time, with its controls below it, or beside it in a landscape window. */
export function PlacementEditor({ state, file, isFileReplaced }: PlacementEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const { signers, hasEdits, setPlacement, save } = usePlacementForm(state);
  const [selectedKey, setSelectedKey] = useState<string>();
  const selected = signers.find(({ key }) => key === selectedKey) ?? signers[0];
  const [pageNumber, setPageNumber] = useState(selected?.placement?.page ?? file.pageCount);
  const source = useCheckedFile({ documentId: state.id, fileId: file.fileId, sha256: file.sha256 });
  const page = usePdfPage(source, pageNumber);
  useViewLogging(state.id);
  if (!selected) return null;
  const isLandscape = width > height;
  const shownPlacement = selected.placement?.page === pageNumber ? selected.placement : undefined;

  function selectSigner({ key, placement }: NamedSigner): void {
    setSelectedKey(key);
    if (placement) setPageNumber(placement.page);
  }

  const placeBox = (center: Point) => {
    if (!page.data) return;
    const size = shownPlacement ?? getDefaultSize(page.data.size);
    setPlacement(selected, createPlacement(pageNumber, center, size));
  };

  return (
    <Screen
      title={t('marks.placement.title')}
      subtitle={state.title}
      width="full"
      isScrollable={false}
      action={save}
      hasUnsavedInput={hasEdits}
    >
      <View style={[styles.filled, isLandscape && styles.row]}>
        <View style={styles.filled}>
          <PlacementPage
            page={page}
            progress={source.progress}
            signers={signers}
            selectedSigner={selected}
            onSelect={selectSigner}
            onPlace={placeBox}
            onChange={setPlacement}
          />
          <PageStepper
            pageNumber={pageNumber}
            pageCount={file.pageCount}
            onChange={setPageNumber}
          />
        </View>
        <View style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.controls}>
            <SignerPicker
              signers={signers}
              selectedSigner={selected}
              isStacked={isLandscape}
              onSelect={selectSigner}
            />
            <PlacementControls
              name={selected.name}
              placement={shownPlacement}
              onChange={(placement) => setPlacement(selected, placement)}
            />
          </ScrollView>
          <View style={[styles.footer, { paddingBottom }]}>
            {isFileReplaced && !hasEdits && (
              <Callout tone="warning" message={t('errors.placement_file_replaced')} />
            )}
            <ActionError action={save} />
            <View style={styles.buttons}>
              <Button
                label={t(shownPlacement ? 'marks.placement.remove' : 'marks.placement.add')}
                variant="secondary"
                disabled={!page.data}
                onPress={() =>
                  shownPlacement ? setPlacement(selected, null) : placeBox(DEFAULT_CENTER)
                }
                style={styles.button}
              />
              <Button
                label={t('common.save')}
                needsConnection
                isBusy={save.isBusy}
                onPress={save.run}
                style={styles.button}
              />
            </View>
          </View>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  filled: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { borderColor: colors.outline, backgroundColor: colors.surface },
  bottomPanel: { maxHeight: '60%', borderTopWidth: 1 },
  sidePanel: { width: '45%', maxWidth: 360, borderLeftWidth: 1 },
  controls: { gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
}));
