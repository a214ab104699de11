import { useIsLargeText } from '../../hooks/useIsLargeText';
import { IconSeal } from '../artwork/IconSeal';
import { AppText } from '../common/AppText';
import type { IconComponent } from '../common/Icon';
import { Column, Row } from '../common/Layout';

interface FormIntroProps {
  icon: IconComponent;
  title?: string;
  message: string;
}

/** Says what a form is for, above its first field. */
export function FormIntro({ icon, title, message }: FormIntroProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md">
      {!isLargeText && <IconSeal icon={icon} tone="primary" size={72} />}
      <Column gap="xxs" fill>
        {title !== undefined && (
          <AppText variant="subheading" role="heading">
            {title}
          </AppText>
        )}
        <AppText variant="bodySmall" color="textMuted">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}
