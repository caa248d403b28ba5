import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import type { GeocodeResult } from '../../../shared/api/types';
import { BackButton } from '../../../shared/components/BackButton';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { SearchField } from '../../../shared/components/SearchField';
import { MapToolbar, useMapToolbarBottom } from '../../../shared/map/MapToolbar';
import { colors, spacing } from '../../../shared/theme';
import { useGeocodeSearch } from '../../../store/geocoding';
import type { SearchControls } from '../hooks/useExploreSearch';
import { RegionResults } from './RegionResults';

interface RegionSearchProps {
  controls: SearchControls;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** The toolbar with the search pill. While it is open, its results cover the screen. */
export function RegionSearch({ controls, isOpen, onOpenChange }: RegionSearchProps): ReactElement {
  const { t } = useTranslation();
  const toolbarBottom = useMapToolbarBottom();
  const { area } = controls.search;
  const [text, setText] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const geocodeSearch = useGeocodeSearch(text ?? '', { near: area?.center, scope: 'regions' });
  const { isActive, isSearching } = geocodeSearch;

  const closeSearch = (): void => {
    Keyboard.dismiss();
    setText(null);
    onOpenChange(false);
  };
  const selectRegion = ({ lat, lon, name }: GeocodeResult): void => {
    controls.updateSearch({ area: { center: { lat, lon }, source: 'map', name } });
    closeSearch();
  };
  usePreventRemove(isOpen, closeSearch);

  return (
    <>
      {isOpen && (
        <KeyboardAvoidingView
          behavior="padding"
          style={[StyleSheet.absoluteFill, styles.panel, { paddingTop: toolbarBottom }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
            {!isActive && (
              <ListGroup>
                <ListRow
                  icon="crosshairs-gps"
                  iconColor="accent"
                  label={t('explore.location.nearMe')}
                  onPress={() => {
                    controls.searchNearUser();
                    closeSearch();
                  }}
                />
              </ListGroup>
            )}
            <RegionResults
              text={text ?? ''}
              geocodeSearch={geocodeSearch}
              isSubmitted={isSubmitted}
              onSelect={selectRegion}
            />
          </ScrollView>
        </KeyboardAvoidingView>
      )}
      <MapToolbar>
        <BackButton fill="overlay" />
        <SearchField
          placeholder={t('explore.search.placeholder')}
          value={text ?? area?.name ?? ''}
          isBusy={isSearching || controls.isLocating}
          selectTextOnFocus
          onFocus={() => onOpenChange(true)}
          onChangeText={(newText) => {
            setText(newText);
            setIsSubmitted(false);
            onOpenChange(true);
          }}
          onSubmitEditing={() => (isActive ? setIsSubmitted(true) : closeSearch())}
        />
      </MapToolbar>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.background },
  results: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xxl },
});
