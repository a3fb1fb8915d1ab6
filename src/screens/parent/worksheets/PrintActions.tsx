import { useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/parent/Notice';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { TextButton } from '@/components/TextButton';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { colors, spacing } from '@/theme/tokens';
import type { PrintDocument } from '@/types/worksheets';

const FAILURE_MESSAGES = {
  printDocument:
    'Belum bisa mencetak. Pilih Bagikan PDF untuk menyimpan atau mencetaknya di tempat lain.',
  shareDocument: 'PDF belum bisa dibuat. Periksa ruang penyimpanan, lalu coba lagi.',
};

type Action = keyof typeof FAILURE_MESSAGES;

interface PrintActionsProps {
  createDocument: () => PrintDocument;
  disabled: boolean;
}

/** Android cannot report a missing printer, so Share is always beside Print. */
export function PrintActions({ createDocument, disabled }: PrintActionsProps) {
  const { printer } = useServices();
  const { parentLock } = useStores();
  const [runningAction, setRunningAction] = useState<Action>();
  const [failedAction, setFailedAction] = useState<Action>();
  // Both libraries throw on a concurrent call, and a second tap can precede the next render.
  const isRunningRef = useRef(false);
  const isDisabled = disabled || runningAction !== undefined;

  async function runAction(action: Action) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    Keyboard.dismiss();
    setRunningAction(action);
    setFailedAction(undefined);
    // Shows the busy state before many pages occupy the thread.
    await new Promise(requestAnimationFrame);
    const resolvesOnOpen = action === 'printDocument' && Platform.OS === 'android';
    await parentLock
      .getState()
      .runSystemSheet(() => printer[action](createDocument()), { resolvesOnOpen })
      .catch(() => setFailedAction(action));
    setRunningAction(undefined);
    isRunningRef.current = false;
  }

  return (
    <>
      {failedAction && (
        <Notice
          variant="error"
          message={FAILURE_MESSAGES[failedAction]}
          maxFontSizeMultiplier={1.3}
          testID="worksheet-error"
        />
      )}
      <View style={styles.row}>
        <TextButton
          variant="secondary"
          label={runningAction === 'shareDocument' ? 'Sebentar…' : 'Bagikan PDF'}
          icon={<ParentIcon name="share-outline" size={18} />}
          disabled={isDisabled}
          onPress={() => void runAction('shareDocument')}
          style={styles.button}
          testID="worksheet-share"
        />
        <TextButton
          label={runningAction === 'printDocument' ? 'Sebentar…' : 'Cetak'}
          icon={
            runningAction !== 'printDocument' && (
              <ParentIcon name="print-outline" size={18} color={colors.textOnAction} />
            )
          }
          disabled={isDisabled}
          onPress={() => void runAction('printDocument')}
          style={styles.button}
          testID="worksheet-print"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  button: { flexGrow: 1 },
});
