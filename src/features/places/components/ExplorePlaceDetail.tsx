import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExplorePlace, Rig } from '../../../shared/api/types';
import { StatCells } from '../../../shared/components/StatCells';
import { formatDistance } from '../../../shared/format/travel';
import { describePlaceFit } from '../utils/placeFit';
import { ExplorePlaceActions } from './ExplorePlaceActions';
import { PlaceDetailLayout } from './PlaceDetailLayout';

export function ExplorePlaceDetail({ place, rig }: { place: ExplorePlace; rig: Rig }): ReactElement {
  const { t } = useTranslation();
  const fit = describePlaceFit(place, place, rig);
  return (
    <PlaceDetailLayout
      place={place}
      category="overnight"
      rig={rig}
      fit={fit}
      footer={<ExplorePlaceActions place={place} isBlocked={fit.status === 'blocked'} />}
    >
      <StatCells
        cells={[
          { label: t('places.detail.distance'), value: formatDistance(place.distanceMi, rig.units) },
          { label: t('places.detail.hookups'), value: t(`places.hookupValues.${place.hookups}`) },
        ]}
      />
    </PlaceDetailLayout>
  );
}
