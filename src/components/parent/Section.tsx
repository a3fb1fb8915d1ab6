import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface SectionProps {
  title: string;
  description?: string;
  testID?: string;
  children?: ReactNode;
}

/** A card with a heading. */
export function Section({ title, description, testID, children }: SectionProps) {
  return (
    <Card testID={testID}>
      <AppText variant="section" accessibilityRole="header">
        {title}
      </AppText>
      {description ? <AppText variant="body">{description}</AppText> : null}
      {children}
    </Card>
  );
}
