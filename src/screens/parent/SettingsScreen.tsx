import { useNavigation } from '@react-navigation/native';
import { DeferredContent } from '@/components/DeferredContent';
import { LinkRow } from '@/components/parent/LinkRow';
import { LegalLinks } from './LegalLinks';
import { ParentPage } from './ParentPage';
import { ChildrenSection } from './settings/ChildrenSection';
import { DeletionSection } from './settings/DeletionSection';
import { ProfileSection } from './settings/ProfileSection';
import { SoundSection } from './settings/SoundSection';
import { TimeLimitSection } from './settings/TimeLimitSection';

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <ParentPage title="Pengaturan" testID="settings-screen">
      <ProfileSection />
      <DeferredContent>
        <SoundSection />
        <TimeLimitSection />
        <ChildrenSection />
        <LegalLinks>
          <LinkRow
            icon="ribbon-outline"
            title="Lisensi"
            onPress={() => navigation.navigate('Licenses')}
            testID="settings-licenses"
          />
        </LegalLinks>
        <DeletionSection />
      </DeferredContent>
    </ParentPage>
  );
}
