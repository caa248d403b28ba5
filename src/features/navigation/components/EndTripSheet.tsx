import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { endTrip, pauseTrip } from '../guidance/guidanceActions';
import type { GuidancePlan } from '../machine/types';

interface EndTripSheetProps {
  isVisible: boolean;
  plan: GuidancePlan;
  onClose: () => void;
}

/** Confirms End before the destination, since a completed trip cannot be resumed. */
export function EndTripSheet({ isVisible, plan: { stops }, onClose }: EndTripSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalSheet
      isVisible={isVisible}
      title={t('navigation.end.title')}
      onClose={onClose}
      footer={
        <>
          <Button variant="destructive" label={t('navigation.end.complete')} onPress={endTrip} />
          <Button variant="outlined" label={t('navigation.end.pause')} onPress={pauseTrip} />
          <Button label={t('navigation.end.keepDriving')} onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{t('navigation.end.message', { name: stops[stops.length - 1].name })}</AppText>
    </ModalSheet>
  );
}
