import account from './en/account.json';
import admin from './en/admin.json';
import auth from './en/auth.json';
import brewery from './en/brewery.json';
import checkIn from './en/checkIn.json';
import common from './en/common.json';
import deals from './en/deals.json';
import discover from './en/discover.json';
import events from './en/events.json';
import invite from './en/invite.json';
import leaderboard from './en/leaderboard.json';
import map from './en/map.json';
import memberImport from './en/memberImport.json';
import notifications from './en/notifications.json';
import passport from './en/passport.json';
import profile from './en/profile.json';
import rewards from './en/rewards.json';
import staff from './en/staff.json';
import stampReviews from './en/stampReviews.json';
import support from './en/support.json';
import trails from './en/trails.json';

/** One namespace per area of the app. */
export const englishResources = {
  account,
  admin,
  auth,
  brewery,
  checkIn,
  common,
  deals,
  discover,
  events,
  invite,
  leaderboard,
  map,
  memberImport,
  notifications,
  passport,
  profile,
  rewards,
  staff,
  stampReviews,
  support,
  trails,
};
