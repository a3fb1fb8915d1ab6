import { TextButton } from '@/components/TextButton';
import { importDeferredModules } from '@/navigation/useDeferredModules';
import { defineProfileDocument } from '@/profiles/profileDocument';
import { defineProgressDocument } from '@/progress/progressDocument';
import { createDocumentStorage } from '@/storage/documentStorage';
import { devServices } from '../devServices';
import { createSampleHistory } from '../sampleHistory';
import { ControlSection } from './ControlSection';

async function storeSampleHistory() {
  // Importing the catalog by any other path would move it into the start-up bundle.
  const { getAllUnits } = (await importDeferredModules()).loadCatalog();
  const now = devServices.clock.getTime();
  const storage = createDocumentStorage(devServices);
  const { activeProfileId } = (await storage.openDocument(defineProfileDocument(now))).getValue();
  const progressDocument = await storage.openDocument(defineProgressDocument(activeProfileId));
  progressDocument.saveValue(createSampleHistory(getAllUnits(), now));
  await storage.flushWrites();
}

export function SampleHistorySection({ onRestart }: { onRestart: () => void }) {
  return (
    <ControlSection
      title="Sample history"
      description="Replaces the active child's progress with 40 days of simulated use."
    >
      <TextButton
        variant="secondary"
        label="Load sample history and restart"
        onPress={() => void storeSampleHistory().then(onRestart)}
        testID="dev-sample-history"
      />
    </ControlSection>
  );
}
