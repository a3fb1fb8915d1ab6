import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LinkRow } from '@/components/parent/LinkRow';
import type { UnitGroup } from '@/entitlements/productDetails';
import { subjectPalettes } from '@/theme/tokens';

/** The titles of a product's units, collapsed at first. */
export function UnitList({ unitGroups, testID }: { unitGroups: UnitGroup[]; testID: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <LinkRow
        icon="list-outline"
        title="Lihat isi paket"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        testID={testID}
      />
      {isExpanded &&
        unitGroups.map(({ subject, units }) => (
          <View key={subject.id}>
            <AppText variant="overline" style={{ color: subjectPalettes[subject.id].edge }}>
              {subject.titleId}
            </AppText>
            {units.map(({ id, titleId, tier, activityIds }) => (
              <AppText key={id} variant="body">
                {titleId} · {activityIds.length} kegiatan{tier === 'free' && ' · gratis'}
              </AppText>
            ))}
          </View>
        ))}
    </>
  );
}
