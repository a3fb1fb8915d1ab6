import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/parent/LinkRow';
import { MascotCard } from '@/components/parent/MascotCard';
import { Section } from '@/components/parent/Section';
import { TextButton } from '@/components/TextButton';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useProfiles } from '@/hooks/useProfiles';
import { useProgress } from '@/hooks/useProgress';
import { useUpdateActiveProfile } from '@/hooks/useUpdateActiveProfile';
import { describeUsage } from '@/profiles/profileMessages';
import {
  createTimeExtension,
  EXTENSION_MINUTES,
  getUsedSeconds,
  isTimeLimitReached,
} from '@/profiles/timeLimit';
import { getLocalDay } from '@/progress/localDay';
import { ParentPage } from './ParentPage';
import { ChildList } from './profiles/ChildList';

export function TimeExtensionScreen() {
  const navigation = useNavigation();
  const profile = useActiveProfile();
  const progress = useProgress();
  const updateProfile = useUpdateActiveProfile();
  const hasSiblings = useProfiles().length > 1;
  const today = getLocalDay(useCurrentTime());
  const usageText = describeUsage(profile.name, getUsedSeconds(progress, today));
  const openChildHome = () => navigation.reset({ routes: [{ name: 'ChildHome' }] });

  function extendLimit(minutes: number) {
    updateProfile({ timeExtension: createTimeExtension(profile, progress, today, minutes) });
    openChildHome();
  }

  return (
    <ParentPage title="Batas Waktu" testID="time-extension-screen">
      {isTimeLimitReached(profile, progress, today) ? (
        <MascotCard
          pose="sleep"
          title="Waktu belajar hari ini habis"
          message={`${usageText} Tambahan waktu hanya berlaku hari ini.`}
        >
          {EXTENSION_MINUTES.map((minutes) => (
            <TextButton
              key={minutes}
              variant="secondary"
              label={`Tambah ${minutes} menit`}
              onPress={() => extendLimit(minutes)}
              testID={`time-extension-${minutes}`}
            />
          ))}
        </MascotCard>
      ) : (
        <MascotCard pose="cheer" title="Masih ada waktu" message={usageText}>
          <TextButton label="Lanjut belajar" onPress={openChildHome} />
        </MascotCard>
      )}
      {hasSiblings && (
        <Section title="Ganti anak">
          <ChildList onActivate={openChildHome} />
        </Section>
      )}
      <Card>
        <LinkRow
          icon="people-outline"
          title="Menu orang tua"
          description="Lihat laporan atau ubah batas harian"
          onPress={() => navigation.navigate('ParentHome')}
          testID="time-extension-parent-home"
        />
      </Card>
    </ParentPage>
  );
}
