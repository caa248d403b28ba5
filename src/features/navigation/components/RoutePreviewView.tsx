import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Trip } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { BackButton } from '../../../shared/components/BackButton';
import { Button } from '../../../shared/components/Button';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { OfflineStrip } from '../../../shared/components/OfflineStrip';
import { MapToolbar, useMapToolbarBottom } from '../../../shared/map/MapToolbar';
import { sizes } from '../../../shared/theme';
import { getTripTitle } from '../../../shared/trip/tripTitle';
import { useIsPro } from '../../../store/entitlement/entitlementStore';
import { useTripStart } from '../hooks/useTripStart';
import type { PlanPosition } from '../utils/tripPlan';
import { LocationDeniedBanner } from './LocationDeniedBanner';
import { BottomPanel, ToolbarPanel } from './MapPanels';
import { PreviewMap } from './PreviewMap';
import { PreviewSummary } from './PreviewSummary';
import { SignagePrompt } from './SignagePrompt';

export function RoutePreviewView({ trip, position }: { trip: Trip; position: PlanPosition }): ReactElement {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const toolbarBottom = useMapToolbarBottom();
  const [panelHeight, setPanelHeight] = useState(0);
  const start = useTripStart(trip);
  return (
    <View style={styles.screen}>
      <PreviewMap
        position={position}
        theme="night"
        insets={{ top: toolbarBottom, right: 0, bottom: panelHeight, left: 0 }}
      />
      <MapToolbar>
        <BackButton fill="overlay" />
        <ToolbarPanel>
          <AppText role="heading" variant="name" numberOfLines={1}>
            {getTripTitle(trip)}
          </AppText>
        </ToolbarPanel>
      </MapToolbar>
      <BottomPanel style={styles.panel} onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}>
        {start.isDisclaimerVisible ? (
          <SignagePrompt onConfirm={start.confirmDisclaimer} onCancel={start.cancelDisclaimer} />
        ) : (
          <>
            <ScrollView alwaysBounceVertical={false} persistentScrollbar contentContainerStyle={styles.content}>
              <OfflineStrip />
              <PreviewSummary trip={trip} position={position} />
            </ScrollView>
            {start.isLocationDenied && <LocationDeniedBanner purpose="navigation" />}
            {start.error && <ErrorCard title={t('navigation.preview.startFailed')} error={start.error} />}
            <Button
              label={t(trip.status === 'active' ? 'navigation.preview.resume' : 'navigation.preview.go')}
              icon={isPro ? 'navigation' : 'crown'}
              isBusy={start.isStarting}
              isDisabled={start.isLocationDenied}
              onPress={start.requestStart}
              style={styles.goButton}
            />
          </>
        )}
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  panel: { maxHeight: '66%' },
  content: { gap: 12 },
  goButton: { minHeight: sizes.field },
});
