import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../styles/colors';
import { joinDetails } from '../../utils/text';
import { IconSeal } from '../artwork/IconSeal';
import { AppText } from '../common/AppText';
import type { IconComponent } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Column, layoutStyles } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import type { BreweryDeal } from './useActiveDeals';

interface CodeOutcomeProps {
  deal: BreweryDeal;
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

/** Replaces the ticket once its code is confirmed or expired. */
export function CodeOutcome({ deal, icon, tone, title, message }: CodeOutcomeProps) {
  const { brewery } = deal;
  useAnnouncement(title);
  return (
    <Column gap="xl" justify="center" style={layoutStyles.grow}>
      <Column gap="sm" align="center">
        <IconSeal icon={icon} tone={tone} size={148} />
        <AppText variant="display" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      <ListGroup>
        <ListRow
          title={deal.title}
          description={joinDetails(brewery.name, brewery.city)}
          leading={<IconTile id={brewery.id} photoUrl={brewery.photoUrl} size={48} />}
        />
      </ListGroup>
    </Column>
  );
}
