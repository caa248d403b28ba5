import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { ScreenFooter } from '../../../shared/components/ScreenFooter';
import { colors, spacing } from '../../../shared/theme';
import type { SheetExport } from '../hooks/useSheetExport';

const SHARE_FORMATS = [
  { format: 'pdf', icon: 'file-document-outline' },
  { format: 'image', icon: 'image-outline' },
  { format: 'gpx', icon: 'map-marker-path' },
] as const;

/** Runs one export at a time, since Android rejects concurrent PDF conversions. */
export function ExportActions({ sheetExport }: { sheetExport: SheetExport }): ReactElement {
  const { t } = useTranslation();
  const [isShareMenuOpen, setIsShareMenuOpen] = useState(false);
  const { mutate, isPending, error, variables: lastFormat } = sheetExport;
  const isPrint = lastFormat === 'print';
  const errorCard = error && (
    <ErrorCard title={t(isPrint ? 'directions.printFailed' : 'directions.shareFailed')} error={error} />
  );
  const closeShareMenu = (): void => setIsShareMenuOpen(false);

  return (
    <ScreenFooter>
      {!isShareMenuOpen && errorCard}
      <View style={styles.buttons}>
        <Button
          variant="outlined"
          icon="printer"
          label={t('directions.print')}
          isBusy={isPending && isPrint}
          isDisabled={isPending && !isPrint}
          onPress={() => mutate('print')}
          style={styles.button}
        />
        <Button
          icon="share-variant"
          label={t('directions.share')}
          isBusy={isPending && !isPrint}
          onPress={() => setIsShareMenuOpen(true)}
          style={styles.button}
        />
      </View>
      <ModalSheet isVisible={isShareMenuOpen} title={t('directions.shareTitle')} onClose={closeShareMenu}>
        {!isPrint && errorCard}
        <ListGroup>
          {SHARE_FORMATS.map(({ format, icon }) => (
            <ListRow
              key={format}
              icon={icon}
              iconColor="accent"
              label={t(`directions.formats.${format}.label`)}
              description={t(`directions.formats.${format}.description`)}
              trailing={isPending && lastFormat === format ? <ActivityIndicator color={colors.accent} /> : undefined}
              // The menu closes afterwards: iOS cannot present its share sheet from a modal that is being dismissed.
              onPress={() => !isPending && mutate(format, { onSuccess: closeShareMenu })}
            />
          ))}
        </ListGroup>
      </ModalSheet>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
