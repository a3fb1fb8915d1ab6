import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LinkRow } from '@/components/parent/LinkRow';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { TextButton } from '@/components/TextButton';
import { usePageOptions } from '@/hooks/usePageOptions';
import { useServices } from '@/hooks/useServices';
import { useTierAccess } from '@/hooks/useTierAccess';
import { useWorksheetCollection } from '@/hooks/useWorksheetCollection';
import { NameField } from '@/profiles/NameField';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';
import type { Worksheet } from '@/types/worksheets';
import { getElement } from '@/utils/array';
import { createPrintDocument } from '@/worksheets/printDocument';
import { parseSheetName } from '@/worksheets/sheetName';
import { applyVariation, hasVariations } from '@/worksheets/variation';
import { ParentPage } from './ParentPage';
import { PageStepper } from './worksheets/PageStepper';
import { PageView } from './worksheets/PageView';
import { PrintActions } from './worksheets/PrintActions';
import { useSubscriptionOffer } from './worksheets/useSubscriptionOffer';
import { useTileGrid } from './worksheets/useTileGrid';

/** The paper's width as a fraction of a landscape window's height, at which the whole page is in view. */
const LANDSCAPE_PAPER_RATIO = 0.5;

export function WorksheetPreviewScreen({ route }: ScreenProps<'WorksheetPreview'>) {
  const { source, worksheetIds } = route.params;
  const { seedSource } = useServices();
  const openOffer = useSubscriptionOffer();
  const canAccessTier = useTierAccess();
  const collection = useWorksheetCollection(source);
  const profileOptions = usePageOptions();
  const { contentWidth } = useTileGrid();
  const { width, height } = useWindowDimensions();
  const worksheets = collection.worksheets.filter(({ id }) => worksheetIds.includes(id));

  const [pageIndex, setPageIndex] = useState(0);
  const [seeds, setSeeds] = useState<Record<string, number>>({});
  const [nameInput, setNameInput] = useState(profileOptions.childName);
  const [isNameExpanded, setIsNameExpanded] = useState(false);

  const { childName, error } = parseSheetName(nameInput);
  const options = { ...profileOptions, childName };
  const createPage = (sheet: Worksheet) => applyVariation(sheet.createPage(), seeds[sheet.id]);
  const worksheet = getElement(worksheets, pageIndex);
  const page = createPage(worksheet);
  const title = worksheets.length > 1 ? collection.title : worksheet.title;
  const isNameSheet = worksheet.category === 'name';
  const isNameShown = isNameSheet || isNameExpanded || error !== undefined;

  // The subscription can end while the preview is open.
  const footer = worksheets.every(({ tier }) => canAccessTier(tier)) ? (
    <PrintActions
      createDocument={() => createPrintDocument(title, worksheets.map(createPage), options)}
      disabled={error !== undefined}
    />
  ) : (
    <TextButton
      label="Buka dengan langganan"
      onPress={() => openOffer(title)}
      testID="worksheet-preview-offer"
    />
  );

  return (
    <ParentPage title="Pratinjau" footer={footer} testID="worksheet-preview">
      <View style={styles.controls}>
        {worksheets.length > 1 && (
          <PageStepper
            pageIndex={pageIndex}
            pageCount={worksheets.length}
            onChange={setPageIndex}
          />
        )}
        {!isNameSheet && (
          <LinkRow
            title={`Nama di lembar: ${childName || 'kosong'}`}
            isExpanded={isNameShown}
            onPress={() => setIsNameExpanded(!isNameExpanded)}
            testID="worksheet-name-toggle"
          />
        )}
        {isNameShown && (
          <>
            <NameField
              value={nameInput}
              error={error}
              onChange={setNameInput}
              onSubmit={Keyboard.dismiss}
            />
            <AppText variant="caption">Kosongkan untuk mencetak garis titik-titik.</AppText>
          </>
        )}
        {hasVariations(page) && (
          <TextButton
            variant="secondary"
            label="Buat lembar baru"
            icon={<ParentIcon name="shuffle" size={18} />}
            onPress={() => setSeeds({ ...seeds, [worksheet.id]: seedSource.createSeed() })}
            testID="worksheet-variation"
          />
        )}
      </View>
      <View
        accessible
        role="img"
        accessibilityLabel={`${page.title}. ${page.instruction}`}
        style={styles.page}
        testID="worksheet-page"
      >
        <PageView
          page={page}
          options={options}
          width={
            width > height ? Math.min(contentWidth, height * LANDSCAPE_PAPER_RATIO) : contentWidth
          }
        />
      </View>
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.small },
  page: { alignSelf: 'center' },
});
