import { Field } from '@/components/parent/Field';
import { Section } from '@/components/parent/Section';
import { SegmentedControl } from '@/components/parent/SegmentedControl';
import { SwitchRow } from '@/components/parent/SwitchRow';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useProgress } from '@/hooks/useProgress';
import { useUpdateActiveProfile } from '@/hooks/useUpdateActiveProfile';
import { describeUsage } from '@/profiles/profileMessages';
import {
  DAILY_LIMIT_MINUTES,
  DEFAULT_DAILY_LIMIT_MINUTES,
  getUsedSeconds,
} from '@/profiles/timeLimit';
import { getLocalDay } from '@/progress/localDay';

const LIMIT_OPTIONS = DAILY_LIMIT_MINUTES.map((value) => ({ value, label: String(value) }));

export function TimeLimitSection() {
  const { name, dailyLimitMinutes } = useActiveProfile();
  const updateProfile = useUpdateActiveProfile();
  const usedSeconds = getUsedSeconds(useProgress(), getLocalDay(useCurrentTime()));

  function setLimit(minutes: number | null) {
    updateProfile({ dailyLimitMinutes: minutes, timeExtension: null });
  }

  return (
    <Section title="Waktu belajar" description={describeUsage(name, usedSeconds)}>
      <SwitchRow
        title="Batas harian"
        description="Saat waktu habis, anak menyelesaikan kegiatannya, lalu Kunang tidur sampai besok."
        value={dailyLimitMinutes !== null}
        onChange={(isEnabled) => setLimit(isEnabled ? DEFAULT_DAILY_LIMIT_MINUTES : null)}
        testID="time-limit-switch"
      />
      {dailyLimitMinutes !== null && (
        <Field label="Menit per hari" hint="Yang dihitung hanya waktu di dalam kegiatan dan buku.">
          <SegmentedControl
            accessibilityLabel="Menit per hari"
            options={LIMIT_OPTIONS}
            value={dailyLimitMinutes}
            onChange={setLimit}
            testID="time-limit"
          />
        </Field>
      )}
    </Section>
  );
}
