import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageImage } from './PageImage';
import { PlacementBox } from './PlacementBox';
import { isPointInPlacement } from './placementGeometry';
import type { Point } from '../../../core/scan/geometry';
import type { Placement } from '../../../core/schemas/signatureMark';
import { Loaded } from '../../components/Loaded';
import { PageSkeleton } from '../../components/viewer/PageSkeleton';
import { FittedBox } from '../../components/zoom/FittedBox';
import { ZoomableBox } from '../../components/zoom/ZoomableBox';
import { SPACE } from '../../constants/theme';
import type { NamedSigner } from '../../hooks/marks/usePlacementForm';
import { useIsLocked } from '../../hooks/useIsLocked';
import { createStylesHook } from '../../hooks/useTheme';
import type { PdfPage } from '../../hooks/viewer/usePdfPage';
import type { Loadable } from '../../types/loadable';

const A4_SHAPE = { width: 1, height: Math.SQRT2 };

interface PlacementPageProps {
  page: Loadable<PdfPage>;
  /** The downloaded fraction of the file. */
  progress: number;
  signers: NamedSigner[];
  selectedSigner: NamedSigner;
  onSelect: (signer: NamedSigner) => void;
  /** A tap on a free spot, in fractions of the page. */
  onPlace: (center: Point) => void;
  onChange: (signer: NamedSigner, placement: Placement) => void;
}

/** A zoomable page with the boxes that are on it. */
export function PlacementPage({
  page: source,
  progress,
  signers,
  selectedSigner,
  onSelect,
  onPlace,
  onChange,
}: PlacementPageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLocked = useIsLocked();
  const boxes = signers.flatMap((signer) => {
    const { placement } = signer;
    return placement && placement.page === source.data?.pageNumber ? { signer, placement } : [];
  });

  function handleTap(point: Point): void {
    const tappedBox = boxes.findLast(({ placement }) => isPointInPlacement(placement, point));
    if (tappedBox) onSelect(tappedBox.signer);
    else onPlace(point);
  }

  const skeleton = (
    <FittedBox shape={A4_SHAPE} margin={SPACE.md}>
      {() => <PageSkeleton progress={progress} />}
    </FittedBox>
  );
  return (
    <View style={[styles.stage, isLocked && styles.locked]}>
      <Loaded source={source} skeleton={skeleton}>
        {(page) => (
          <ZoomableBox key={page.pageNumber} shape={page.size} margin={SPACE.md} onTap={handleTap}>
            {(size, zoomContext) => (
              <>
                <PageImage
                  page={page}
                  size={size}
                  label={t('marks.placement.pageLabel', { pageNumber: page.pageNumber })}
                />
                {boxes.map(({ signer, placement }) => (
                  <PlacementBox
                    key={signer.key}
                    name={signer.name}
                    placement={placement}
                    pageSize={size}
                    zoomContext={zoomContext}
                    isSelected={signer === selectedSigner}
                    onSelect={() => onSelect(signer)}
                    onChange={(nextPlacement) => onChange(signer, nextPlacement)}
                  />
                ))}
              </>
            )}
          </ZoomableBox>
        )}
      </Loaded>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  locked: { pointerEvents: 'none' },
}));
