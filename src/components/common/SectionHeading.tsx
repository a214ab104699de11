import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText variant="subheading" role="heading">
      {title}
    </AppText>
  );
}
