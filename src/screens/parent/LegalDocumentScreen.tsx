import { AppText } from '@/components/AppText';
import { Section } from '@/components/parent/Section';
import { LEGAL_DOCUMENTS } from '@/data/legalDocuments';
import type { ScreenProps } from '@/types/navigation';
import { ParentPage } from './ParentPage';

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>) {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.documentId];
  return (
    <ParentPage title={title} testID="legal-screen">
      {sections.map(([heading, ...paragraphs]) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} variant="body">
              {paragraph}
            </AppText>
          ))}
        </Section>
      ))}
    </ParentPage>
  );
}
