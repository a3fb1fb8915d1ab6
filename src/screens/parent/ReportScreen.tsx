import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { DeferredContent } from '@/components/DeferredContent';
import { MascotCard } from '@/components/parent/MascotCard';
import { Section } from '@/components/parent/Section';
import { SegmentedControl } from '@/components/parent/SegmentedControl';
import { SUBJECTS } from '@/data/subjects';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useProgress } from '@/hooks/useProgress';
import { getFindings } from '@/progress/findings';
import { getLocalDay } from '@/progress/localDay';
import { getDayTotals, getPeriodTotals } from '@/progress/report';
import { ParentPage } from './ParentPage';
import { ActivityChart } from './report/ActivityChart';
import { FigureGrid } from './report/FigureGrid';
import { FindingsSection } from './report/FindingsSection';
import { SubjectSkills } from './report/SubjectSkills';
import { SubjectTotalsSection } from './report/SubjectTotalsSection';

const PERIOD_OPTIONS = [7, 30].map((value) => ({ value, label: `${value} hari terakhir` }));

export function ReportScreen() {
  const { name } = useActiveProfile();
  const progress = useProgress();
  const today = getLocalDay(useCurrentTime());
  const [dayCount, setDayCount] = useState(7);
  const days = getDayTotals(progress, today, dayCount);
  const activeDayCount = days.filter(({ minutes }) => minutes > 0).length;

  return (
    <ParentPage title="Laporan" testID="report-screen">
      <SegmentedControl
        accessibilityLabel="Periode laporan"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
        testID="report-period"
      />
      {activeDayCount === 0 && (
        <MascotCard
          pose="encourage"
          title="Belum ada kegiatan"
          message={`${name} belum belajar dalam ${dayCount} hari terakhir. Ajak anak menyentuh tombol “Ayo Belajar” di beranda, lalu lihat hasilnya di sini.`}
          testID="report-empty"
        />
      )}
      <FigureGrid
        totals={getPeriodTotals(progress, today, dayCount)}
        activeDayCount={activeDayCount}
      />
      <Section title={`Menit belajar ${name}`}>
        <ActivityChart days={days} />
        <AppText variant="caption">Menit tiap hari dibulatkan.</AppText>
      </Section>
      <DeferredContent>
        <FindingsSection findings={getFindings(progress, today)} />
        <SubjectTotalsSection
          getTotals={(subjectId) => getPeriodTotals(progress, today, dayCount, subjectId)}
        />
        <Section
          title="Keterampilan"
          description="Keterampilan dianggap dikuasai setelah dilatih lima kali dengan rata-rata dua bintang atau lebih."
        >
          {Object.values(SUBJECTS).map((subject) => (
            <SubjectSkills key={subject.id} subject={subject} progress={progress} />
          ))}
        </Section>
      </DeferredContent>
    </ParentPage>
  );
}
