import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { DeferredContent } from '@/components/DeferredContent';
import { LinkRow } from '@/components/parent/LinkRow';
import { Section } from '@/components/parent/Section';
import { ASSET_NOTICES, LIBRARY_NOTICES, LICENSE_PARAGRAPHS } from '@/data/licenses.generated';
import type { LicenseNotice } from '@/types/licenses';
import { ParentPage } from './ParentPage';

export function LicensesScreen() {
  return (
    <ParentPage title="Lisensi" testID="licenses-screen">
      <Section
        title="Gambar, huruf, dan suara"
        description="Kunang memakai karya-karya berikut. Sentuh namanya untuk membaca lisensi dalam bahasa aslinya."
      >
        {ASSET_NOTICES.map((notice) => (
          <NoticeRow key={notice.name} {...notice} />
        ))}
      </Section>
      <DeferredContent>
        <Section title="Pustaka sumber terbuka">
          {LIBRARY_NOTICES.map((notice) => (
            <NoticeRow key={notice.name} {...notice} />
          ))}
        </Section>
      </DeferredContent>
    </ParentPage>
  );
}

function NoticeRow({ name, license, paragraphIndexes }: LicenseNotice) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <LinkRow
        title={name}
        description={license}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        testID={`license-${name}`}
      />
      {isExpanded &&
        paragraphIndexes.map((paragraphIndex, index) => (
          <AppText key={index} variant="caption">
            {LICENSE_PARAGRAPHS[paragraphIndex]}
          </AppText>
        ))}
    </>
  );
}
