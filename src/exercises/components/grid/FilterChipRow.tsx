import { useState, type ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { HorizontalScroll } from '../../../components/HorizontalScroll';
import { Sheet } from '../../../components/overlays/Sheet';
import { useSheet } from '../../../hooks/useSheet';
import type { LibraryControls } from '../../hooks/useLibraryControls';
import { FACET_NAMES, type FacetName } from '../../models/exerciseFilters';
import type { LibraryResult } from '../../utils/queryLibrary';
import { FacetChip } from './FacetChip';
import { FacetPage } from './FacetPage';

interface FilterChipRowProps {
  controls: LibraryControls;
  result: LibraryResult;
}

export function FilterChipRow({
  controls,
  result,
}: FilterChipRowProps): ReactElement {
  const { filters, toggleCollection, clearFacet } = controls;
  const [sheetFacetName, setSheetFacetName] = useState<FacetName>('bodyPart');
  const { sheetProps, openSheet } = useSheet();

  function openFacet(facetName: FacetName): void {
    setSheetFacetName(facetName);
    openSheet();
  }

  return (
    <>
      <HorizontalScroll>
        <Chip
          icon={
            filters.collections.includes('favorites')
              ? 'heart'
              : 'heart-outline'
          }
          accessibleName="Favourites"
          isSelected={filters.collections.includes('favorites')}
          onPress={() => toggleCollection('favorites')}
        />
        {FACET_NAMES.map(facetName => (
          <FacetChip
            key={facetName}
            facetName={facetName}
            selectedOptions={filters[facetName]}
            onOpen={() => openFacet(facetName)}
            onClear={() => clearFacet(facetName)}
          />
        ))}
        <Chip
          icon="history"
          label="Recent"
          isSelected={filters.collections.includes('recent')}
          onPress={() => toggleCollection('recent')}
        />
        <Chip
          icon="account-outline"
          label="My exercises"
          isSelected={filters.collections.includes('custom')}
          onPress={() => toggleCollection('custom')}
        />
      </HorizontalScroll>
      <Sheet {...sheetProps}>
        <FacetPage
          facetName={sheetFacetName}
          controls={controls}
          result={result}
          onClose={sheetProps.onClose}
        />
      </Sheet>
    </>
  );
}
