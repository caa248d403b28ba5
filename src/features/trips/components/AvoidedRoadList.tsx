import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AvoidedRoad } from '../../../shared/api/types';
import { IconButton } from '../../../shared/components/IconButton';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import type { MapHighlight } from './TripMap';

interface AvoidedRoadListProps {
  roads: AvoidedRoad[];
  onRemove: (road: AvoidedRoad, name: string) => void;
  onHighlight: (highlight: MapHighlight) => void;
}

export function AvoidedRoadList({ roads, onRemove, onHighlight }: AvoidedRoadListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('trips.avoidedRoads.title')}>
      {roads.map((road, index) => {
        const name = road.roadName ?? t('trips.avoidedRoads.unnamed');
        return (
          <View key={index} style={styles.row}>
            <View style={styles.name}>
              <ListRow
                icon="cancel"
                label={name}
                trailing={null}
                onPress={() => onHighlight({ id: `road:${index}`, title: name, icon: 'cancel', coordinate: road })}
              />
            </View>
            <IconButton
              icon="close"
              color="textSecondary"
              accessibilityLabel={t('trips.avoidedRoads.remove', { name })}
              onPress={() => onRemove(road, name)}
            />
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
