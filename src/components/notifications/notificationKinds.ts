import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Package from 'lucide-react-native/icons/package';
import Stamp from 'lucide-react-native/icons/stamp';
import Tag from 'lucide-react-native/icons/tag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { Notification, NotificationKind } from '../../lib/api/generated/endpoints';
import type { IconComponent } from '../common/Icon';

export const notificationIcons: Record<NotificationKind, IconComponent> = {
  referral: UserPlus,
  order: Package,
  support: LifeBuoy,
  deal: Tag,
  event: CalendarDays,
  stampReview: Stamp,
};

/** Returns the deep link path of what the notification is about. */
export function getSubjectPath({ kind, subjectId }: Notification): string {
  switch (kind) {
    case 'referral':
      return 'referrals';
    case 'order':
      return `orders/${subjectId}`;
    case 'support':
      return `support/${subjectId}`;
    case 'event':
      return `events/${subjectId}`;
    case 'deal':
    case 'stampReview':
      return `breweries/${subjectId}`;
  }
}
