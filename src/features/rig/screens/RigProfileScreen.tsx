import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../../shared/components/BackButton';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import type { ScreenProps } from '../../../shared/navigation/types';
import { RigForm } from '../components/RigForm';
import { useRigForm } from '../hooks/useRigForm';

export function RigProfileScreen({ navigation }: ScreenProps<'RigProfile'>): ReactElement {
  const { t } = useTranslation();
  const form = useRigForm();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.isDirty && !form.isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (form.isSaved) {
      navigation.goBack();
    }
  }, [form.isSaved, navigation]);

  return (
    <>
      <RigForm form={form} leading={<BackButton kind="close" />} />
      <ConfirmDialog
        isDestructive
        isVisible={blockedAction !== null}
        title={t('rig.discard.title')}
        message={t('rig.discard.message')}
        confirmLabel={t('rig.discard.confirm')}
        cancelLabel={t('rig.discard.cancel')}
        onConfirm={() => {
          setBlockedAction(null);
          if (blockedAction) {
            navigation.dispatch(blockedAction);
          }
        }}
        onCancel={() => setBlockedAction(null)}
      />
    </>
  );
}
