import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SheetPage } from '../../../components/overlays/SheetPage';
import { spacing } from '../../../constants/theme';
import { formatCount } from '../../../utils/formatNumber';
import type { LibraryControls } from '../../hooks/useLibraryControls';
import { FACETS, type FacetName } from '../../models/exerciseFilters';
import { ILLUSTRATION_SLUG_BY_OPTION } from '../../models/facetIllustrations';
import type { LibraryResult } from '../../utils/queryLibrary';
import { FacetOptionTile } from './FacetOptionTile';

interface FacetPageProps {
  facetName: FacetName;
  controls: LibraryControls;
  result: LibraryResult;
  onClose: () => void;
}

export function FacetPage({
  facetName,
  controls: { filters, toggleOption, clearFacet },
  result,
  onClose,
}: FacetPageProps): ReactElement {
  const { title, labelByOption } = FACETS[facetName];
  const countByOption = result.countOptions(facetName);
  return (
    <SheetPage
      title={title}
      onClose={onClose}
      actions={
        <Button
          variant="plain"
          label="Clear"
          isCompact
          isDisabled={filters[facetName].length === 0}
          onPress={() => clearFacet(facetName)}
        />
      }
      footer={
        <Button
          label={`Show ${formatCount(result.matches.length, 'exercise')}`}
          onPress={onClose}
        />
      }
    >
      <View style={styles.grid}>
        {Object.entries(labelByOption).map(([option, label]) => (
          <View key={option} style={styles.cell}>
            <FacetOptionTile
              label={label}
              illustrationSlug={ILLUSTRATION_SLUG_BY_OPTION[option]}
              exerciseCount={countByOption[option]}
              isSelected={filters[facetName].includes(option)}
              onPress={() => toggleOption(facetName, option)}
            />
          </View>
        ))}
      </View>
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
});
