import { CheckInResultScreen } from '../../screens/passport/CheckInResultScreen';
import { CheckInScreen } from '../../screens/passport/CheckInScreen';
import { PointsActivityScreen } from '../../screens/passport/PointsActivityScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type PassportRoutes = {
  CheckIn: { breweryId: string };
  CheckInResult: { checkInId: string };
  PointsActivity: undefined;
};

export const passportScreens: ScreenDefinitions<PassportRoutes> = {
  CheckIn: { component: CheckInScreen, slidesUp: true },
  CheckInResult: { component: CheckInResultScreen, slidesUp: true },
  PointsActivity: { component: PointsActivityScreen },
};
