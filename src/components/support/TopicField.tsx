import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { constraints } from '../../lib/api/generated/constraints';
import type { SupportTopic } from '../../lib/api/generated/endpoints';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import { FieldFrame } from '../form/FieldFrame';

interface TopicFieldProps {
  value: SupportTopic;
  onChange(topic: SupportTopic): void;
}

export function TopicField({ value, onChange }: TopicFieldProps) {
  const { t } = useTranslation('support');
  return (
    <FieldFrame label={t('form.topic')}>
      <Row role="radiogroup" aria-label={t('form.topic')} wrap style={styles.chips}>
        {constraints.SupportTopic.enum.map(topic => (
          <Chip
            key={topic}
            kind="radio"
            label={t(`topics.${topic}`)}
            isSelected={topic === value}
            onPress={() => onChange(topic)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
