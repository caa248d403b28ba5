import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StopCategory } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { SwitchRow } from '../../../shared/components/ChoiceRows';
import type { IconName } from '../../../shared/components/Icon';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { PLACE_TYPE_ICONS } from '../../places/utils/placeType';
import type { StopTab } from '../hooks/useStopTab';
import { TYPE_FILTERS, type StopFilter } from '../utils/stopFilters';

const MAIN_FILTERS: Record<StopCategory, StopFilter[]> = {
  overnight: ['free', 'hookups'],
  fuel: ['truck_stop', 'diesel', 'propane', 'dump_station', 'right_side'],
};

const FILTER_ICONS: Record<StopFilter, IconName> = {
  ...PLACE_TYPE_ICONS,
  free: 'currency-usd-off',
  hookups: 'power-plug',
  diesel: 'fuel',
  propane: 'propane-tank',
  dump_station: 'water-pump',
  right_side: 'arrow-right-top',
};

export function FilterSheet({ tab, onClose }: { tab: StopTab; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { category, filters, setFilters } = tab;
  const renderSwitch = (filter: StopFilter): ReactElement => (
    <SwitchRow
      key={filter}
      icon={FILTER_ICONS[filter]}
      label={t(`stops.filters.labels.${filter}`)}
      description={filter === 'diesel' ? t('stops.filters.dieselNote') : undefined}
      isChecked={filters.includes(filter)}
      onChange={(isChecked) =>
        setFilters(isChecked ? [...filters, filter] : filters.filter((other) => other !== filter))
      }
    />
  );
  const footer = (
    <>
      <Button
        variant="text"
        label={t('stops.filters.clear')}
        isDisabled={filters.length === 0}
        onPress={() => setFilters([])}
      />
      <Button label={t('stops.filters.show', { count: tab.stops.length })} onPress={onClose} />
    </>
  );
  return (
    <ModalSheet isVisible title={t('stops.filters.title')} footer={footer} onClose={onClose}>
      <ListGroup>{MAIN_FILTERS[category].map(renderSwitch)}</ListGroup>
      {category === 'overnight' && (
        <ListGroup title={t('stops.filters.types')}>{TYPE_FILTERS.map(renderSwitch)}</ListGroup>
      )}
    </ModalSheet>
  );
}
