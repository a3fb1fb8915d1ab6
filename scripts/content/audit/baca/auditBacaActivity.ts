import { getDefinition } from '@/activities/definitions';
import { getUnit } from '@/curriculum/catalog';
import type { Activity } from '@/types/activity';
import { auditAnswers } from './auditAnswers';
import { auditCards } from './auditCards';
import { auditPrint, auditSlidePrint } from './auditPrint';
import { auditTextSize } from './auditTextSize';
import type { BacaItem } from './questions';

/** Checks the language of a Baca activity without its builder. Each fault names the activity. */
export function auditBacaActivity({ id, unitId, type, contentJson }: Activity): string[] {
  const { order } = getUnit(unitId);
  const slideFaults = (contentJson.introduction ?? []).flatMap((slide, index) =>
    auditSlidePrint(slide, order).map((fault) => `slide ${index}: ${fault}`),
  );
  // auditAnswers reports an item of any other type.
  const itemFaults = (contentJson.items as readonly BacaItem[]).flatMap((item, index) =>
    [
      ...auditAnswers(item),
      ...auditCards(item, order),
      ...auditPrint(item, order),
      ...auditTextSize(getDefinition(type), item),
    ].map((fault) => `item ${index}: ${fault}`),
  );
  return [...new Set([...slideFaults, ...itemFaults])].map((fault) => `${id}: ${fault}`);
}
