// The small upper-case heading above a group.

import { AppText } from './AppText';

type SectionTitleProps = {
  title: string;
};

export function SectionTitle({ title }: SectionTitleProps) {
  return (
    <AppText role="heading" variant="overline" color="secondaryText">
      {title}
    </AppText>
  );
}
