import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinate } from '../../../shared/api/types';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { RadioRow } from '../../../shared/components/ChoiceRows';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { formatDistance } from '../../../shared/format/travel';
import { CONTIGUOUS_US_BOUNDS, getBoundsCenter } from '../../../shared/geometry/bounds';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { useServices } from '../../../shared/services';
import { useUnits } from '../../../store/rig/rigStore';
import type { SearchControls } from '../hooks/useExploreSearch';
import { RADIUS_OPTIONS_MI, type SearchArea } from '../utils/exploreSearch';

interface DistanceSheetProps {
  isVisible: boolean;
  controls: SearchControls;
  /** The map's center, if the driver has panned it away from the search area. */
  pannedCenter: Coordinate | null;
  onClose: () => void;
}

export function DistanceSheet({ isVisible, controls, pannedCenter, onClose }: DistanceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const units = useUnits();
  const isLocationDenied = useLocationPermission().permission === 'denied';
  const { search, updateSearch, searchNearUser, isLocating } = controls;
  const isFromUser = isLocating || search.area?.source === 'user';
  const mapArea: SearchArea = pannedCenter
    ? { center: pannedCenter, source: 'map' }
    : { center: getBoundsCenter(CONTIGUOUS_US_BOUNDS), ...search.area, source: 'map' };

  return (
    <ModalSheet
      isVisible={isVisible}
      title={t('explore.distance.title')}
      onClose={onClose}
      footer={<Button label={t('explore.distance.done')} onPress={onClose} />}
    >
      <ListGroup title={t('explore.distance.within')}>
        {RADIUS_OPTIONS_MI.map((radiusMi) => (
          <RadioRow
            key={radiusMi}
            label={formatDistance(radiusMi, units)}
            isChecked={radiusMi === search.radiusMi}
            onSelect={() => updateSearch(isFromUser ? { radiusMi } : { radiusMi, area: mapArea })}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('explore.distance.from')}>
        <RadioRow
          label={t('explore.distance.fromMap')}
          isChecked={!isFromUser}
          onSelect={() => updateSearch({ area: mapArea })}
        />
        {!isLocationDenied && (
          <RadioRow
            label={t('explore.distance.fromUser')}
            description={isLocating ? t('explore.location.locating') : undefined}
            isChecked={isFromUser}
            onSelect={searchNearUser}
          />
        )}
      </ListGroup>
      {isLocationDenied && (
        <Banner
          tone="neutral"
          icon="crosshairs-off"
          title={t('explore.location.deniedTitle')}
          message={t('explore.location.deniedMessage')}
        >
          <Button variant="outlined" label={t('common.openSettings')} onPress={() => void location.openSettings()} />
        </Banner>
      )}
    </ModalSheet>
  );
}
