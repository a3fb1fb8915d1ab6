import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/parent/LinkRow';
import { LEGAL_DOCUMENTS } from '@/data/legalDocuments';

const LINKS = [
  { documentId: 'privacy', icon: 'shield-checkmark-outline' },
  { documentId: 'terms', icon: 'document-text-outline' },
] as const;

/** `children` are further rows of the card. */
export function LegalLinks({ children }: { children?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <Card>
      {LINKS.map(({ documentId, icon }) => (
        <LinkRow
          key={documentId}
          icon={icon}
          title={LEGAL_DOCUMENTS[documentId].title}
          onPress={() => navigation.navigate('LegalDocument', { documentId })}
          testID={`legal-link-${documentId}`}
        />
      ))}
      {children}
    </Card>
  );
}
