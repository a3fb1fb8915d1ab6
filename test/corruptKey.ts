/** Changes the answer key of any item, and leaves what it displays and says. */
export function corruptKey(item) {
  const { answer, distractors, question, pairs, groups, goals } = item;
  if (answer) return { answer: distractors[0], distractors: [answer, ...distractors.slice(1)] };
  if (question) return { question: { ...question, ...corruptKey(question) } };
  if (item.arrangement) return { groups: [{ ...groups[0], increment: 2 }] };
  if (item.supplies) return { expectedTotal: item.expectedTotal + 1 };
  if (item.cards) return { cards: [...item.cards].reverse() };
  if (item.numbers) return { numbers: [...item.numbers].reverse() };
  if (item.solutions) return { solutions: [['99', ...item.solutions[0].slice(1)]] };
  if (goals) return { goals: goals.map((goal) => ({ ...goal, count: goal.count + 1 })) };
  if (pairs)
    return { pairs: pairs.map(({ left }, index) => ({ left, right: pairs.at(index - 1).right })) };
  return { groups: groups.map((group) => ({ ...group, expectedValues: [] })) };
}
