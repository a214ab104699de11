import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Column } from '../../components/common/Layout';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Surface } from '../../components/common/Surface';
import { useGetPrivacyNoticeQuery } from '../../lib/api/generated/endpoints';

export function PrivacyNoticeScreen() {
  const { t } = useTranslation('profile');
  const query = useGetPrivacyNoticeQuery();
  return (
    <ScreenFrame title={t('privacy')}>
      <QueryBoundary query={query}>
        {({ summary, sections }) => (
          <Column gap="xl">
            <Surface variant="brand" gap="sm">
              <Icon icon={ShieldCheck} size={28} color="primary" />
              <AppText>{summary}</AppText>
            </Surface>
            {sections.map(({ title, paragraphs }) => (
              <Column key={title} gap="sm">
                <SectionHeading title={title} />
                {paragraphs.map(paragraph => (
                  <AppText key={paragraph} variant="bodySmall" color="textMuted">
                    {paragraph}
                  </AppText>
                ))}
              </Column>
            ))}
          </Column>
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}
