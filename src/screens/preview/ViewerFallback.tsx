import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useStoredPdf } from '@/hooks/useStoredPdf';

const TITLE = 'The pages can’t be shown here';

export function ViewerFallback({ requestId }: { requestId: string }): ReactNode {
  const { pdfPrinter } = useServices();
  const { showSnackbar } = useFeedback();
  const { locatePdf } = useStoredPdf(requestId);
  useAnnouncement(TITLE);

  const { runAction: openPdf } = useAsyncAction(
    async () => {
      const uri = await locatePdf();
      if (uri) await pdfPrinter.openSystemPreview(uri);
    },
    () => showSnackbar({ message: 'The PDF didn’t open. Use Share to open it in another app.' }),
  );

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="document-text-outline"
        title={TITLE}
        message="Your PDF is saved. You can open it in your phone’s print preview, or share it."
      >
        <View style={styles.action}>
          <Button variant="secondary" icon="open-outline" label="Open the PDF" onPress={openPdf} />
        </View>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  action: { alignSelf: 'stretch' },
});
