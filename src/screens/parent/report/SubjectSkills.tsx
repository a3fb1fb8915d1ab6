import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LinkRow } from '@/components/parent/LinkRow';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { ProgressBar } from '@/components/parent/ProgressBar';
import { getAllSkills } from '@/curriculum/catalog';
import type { Progress } from '@/progress/progressDocument';
import { getSkillStatus } from '@/progress/report';
import { colors, palettes, spacing, subjectPalettes } from '@/theme/tokens';
import type { Subject } from '@/types/catalog';

const STATUS_STYLES = {
  unpracticed: { label: 'Belum dilatih', icon: 'remove-outline', color: colors.textSecondary },
  practiced: { label: 'Sudah dilatih', icon: 'checkmark-circle-outline', color: colors.text },
  mastered: { label: 'Dikuasai', icon: 'ribbon', color: palettes.success.edge },
} as const;

/** One subject's skills. Those of the subject played last are listed from the start. */
export function SubjectSkills({ subject, progress }: { subject: Subject; progress: Progress }) {
  const [isExpanded, setIsExpanded] = useState(
    progress.attempts.at(-1)?.activityId.startsWith(`${subject.id}.`) ?? false,
  );
  const skills = getAllSkills()
    .filter(({ subjectId }) => subjectId === subject.id)
    .map((skill) => ({ ...skill, status: getSkillStatus(progress.skills[skill.id]) }));
  const practicedCount = skills.filter(({ status }) => status !== 'unpracticed').length;
  const masteredCount = skills.filter(({ status }) => status === 'mastered').length;

  return (
    <View style={styles.subject}>
      <LinkRow
        title={subject.titleId}
        description={`${practicedCount} dari ${skills.length} dilatih, ${masteredCount} dikuasai`}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        testID={`report-skills-${subject.id}`}
      >
        <ProgressBar
          fraction={practicedCount / skills.length}
          color={subjectPalettes[subject.id].base}
        />
      </LinkRow>
      {isExpanded &&
        skills.map(({ id, labelId, status }) => {
          const { label, icon, color } = STATUS_STYLES[status];
          return (
            <View key={id} style={styles.skill} testID={`skill-${id}`}>
              <ParentIcon name={icon} color={color} />
              <View style={styles.skillText}>
                <AppText variant="body" style={styles.skillLabel}>
                  {labelId}
                </AppText>
                <AppText variant="caption" style={{ color }}>
                  {label}
                </AppText>
              </View>
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  subject: {
    gap: spacing.inner,
    paddingTop: spacing.inner,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  skill: { flexDirection: 'row', gap: spacing.small },
  skillText: { flex: 1 },
  skillLabel: { color: colors.text },
});
