import type { Attempt, Progress, SkillProgress } from './progressDocument';

const UNPRACTICED_SKILL = { practiceCount: 0, gradedCount: 0, gradedStars: 0 };

/** Counts a completed `attempt` as one practice of each of `skillIds`. */
export function addSkillPractice(
  skills: Progress['skills'],
  skillIds: readonly string[],
  attempt: Attempt,
  today: number,
): Progress['skills'] {
  // Free coloring reports no answers, so its stars are no evidence of mastery.
  const isGraded = attempt.correct + attempt.wrong > 0;
  const practicedSkills = skillIds.map((skillId): [string, SkillProgress] => {
    const { practiceCount, gradedCount, gradedStars } = skills[skillId] ?? UNPRACTICED_SKILL;
    return [
      skillId,
      {
        practiceCount: practiceCount + 1,
        lastPracticedDay: today,
        gradedCount: gradedCount + (isGraded ? 1 : 0),
        gradedStars: gradedStars + (isGraded ? attempt.stars : 0),
      },
    ];
  });
  return { ...skills, ...Object.fromEntries(practicedSkills) };
}
